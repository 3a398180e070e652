import { renderDaySheet } from '@qistwar/core/cash/daySheetPage.js';
import { DocumentView } from '../../components/documents/DocumentView.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSessionStore } from '../../stores/sessionStore.js';
import { useSelectedDay } from './DayStepper.js';

export function DaySheetPrintScreen() {
  const business = useSessionStore((session) => session.business);
  const query = useQuery('/day-sheet', { date: useSelectedDay() });
  return (
    <Screen title="Print day sheet" scroll={false}>
      <QueryView query={query} className="p-5">
        {(sheet) => (
          <DocumentView
            html={renderDaySheet({ business, sheet })}
            title="Day sheet"
            fileName={`Day-sheet-${sheet.date}`}
          />
        )}
      </QueryView>
    </Screen>
  );
}
