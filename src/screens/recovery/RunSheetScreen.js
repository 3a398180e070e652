import { renderRunSheet } from '@qistwar/core/rounds/runSheet.js';
import { DocumentView } from '../../components/documents/DocumentView.js';
import { QueryView } from '../../components/QueryView.js';
import { EmptyRound } from '../../components/recovery/RoundRow.js';
import { Screen } from '../../components/Screen.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSessionStore } from '../../stores/sessionStore.js';
import { describeFilter } from './describeFilter.js';

export function RunSheetScreen({ route }) {
  const { area, memberId } = route.params ?? {};
  const business = useSessionStore((session) => session.business);
  const query = useQuery('/round', { area, memberId });
  const { data: options } = useQuery('/round/filters');
  const scope = describeFilter({ area, memberId }, options?.members ?? []);

  function renderDocument(round) {
    if (round.items.length === 0) return <EmptyRound />;
    return (
      <DocumentView
        html={renderRunSheet({ business, round, scope })}
        title="Run sheet"
        fileName={`Run-sheet-${round.date}`}
      />
    );
  }

  return (
    <Screen title="Run sheet" scroll={false}>
      <QueryView query={query} className="p-5">
        {renderDocument}
      </QueryView>
    </Screen>
  );
}
