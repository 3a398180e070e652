import { useQuery } from '../../hooks/useQuery.js';
import { PagedList } from '../PagedList.js';
import { EmptyRound, listRoundRows, RoundRow } from './RoundRow.js';

/** The round for `filter`. `renderHeader` gets the round, or null while it has no accounts. */
export function RoundList({ filter, renderHeader, footer, emptyAction }) {
  const query = useQuery('/round', filter);
  const round = query.data;
  const rows = listRoundRows(round?.items ?? []);
  return (
    <PagedList
      query={{ ...query, items: rows }}
      resetKey={JSON.stringify(filter)}
      header={renderHeader(rows.length > 0 ? round : null)}
      footer={footer}
      empty={<EmptyRound {...emptyAction} />}
      renderItem={(row) => <RoundRow row={row} today={round.date} />}
    />
  );
}
