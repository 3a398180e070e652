import { PagedList } from '../../components/PagedList.js';
import { RoundProgress } from '../../components/recovery/RoundProgress.js';
import { EmptyRound, listRoundRows, RoundRow } from '../../components/recovery/RoundRow.js';
import { useQuery } from '../../hooks/useQuery.js';

export function RoundTab({ filter, emptyAction }) {
  const query = useQuery('/round', filter);
  const round = query.data;
  const rows = listRoundRows(round?.items ?? []);
  return (
    <PagedList
      query={{ ...query, items: rows }}
      resetKey={JSON.stringify(filter)}
      header={rows.length > 0 && <RoundProgress round={round} filter={filter} />}
      empty={<EmptyRound {...emptyAction} />}
      renderItem={(row) => <RoundRow row={row} today={round.date} />}
    />
  );
}
