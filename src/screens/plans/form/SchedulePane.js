import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { InstallmentList } from '../../../components/plans/InstallmentList.js';
import { Screen } from '../../../components/Screen.js';

/** The side panel that follows a plan form in a wide window. */
export function SchedulePane({ preview }) {
  return (
    <Screen variant="pane" title="Schedule" tabIndex={0}>
      {preview?.installments.length > 0 ? (
        <Card>
          <InstallmentList installments={preview.installments} isPreview />
        </Card>
      ) : (
        <EmptyState
          icon="calendar-outline"
          tone="neutral"
          title="No installments"
          message={
            preview
              ? 'The advance covers the whole price.'
              : 'They appear here as you enter the terms.'
          }
        />
      )}
    </Screen>
  );
}
