import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useQuery } from '../../hooks/useQuery.js';
import { Button } from '../Button.js';
import { Notice } from '../Notice.js';
import { QueryView } from '../QueryView.js';
import { RoundProgress } from './RoundProgress.js';
import { EmptyRound, listRoundRows, RoundRow } from './RoundRow.js';
import { useRecoveryFilter } from './useRecoveryFilter.js';

// Home is not a virtualized list; a longer round continues in the Recovery tab.
const MAX_CARD_COUNT = 25;

/** An agent's round, as a column for the scrolling body of Home. */
export function TodaysRound() {
  const navigation = useNavigation();
  const { filter } = useRecoveryFilter();
  const query = useQuery('/round', filter);
  const openRecovery = (tab) => navigation.navigate('Recovery', { tab });

  function renderRound(round) {
    if (round.items.length === 0) {
      return (
        <EmptyRound actionLabel="Open the calendar" onAction={() => openRecovery('calendar')} />
      );
    }
    return (
      <View className="gap-3">
        {!filter.memberId && (
          <Notice message="No customers are assigned to you yet, so this is the whole shop's round." />
        )}
        <RoundProgress round={round} filter={filter} />
        {listRoundRows(round.items)
          .slice(0, MAX_CARD_COUNT)
          .map((row) => (
            <RoundRow key={row.id} row={row} today={round.date} />
          ))}
        {round.items.length > MAX_CARD_COUNT && (
          <Button
            title={`See all ${round.items.length} accounts`}
            variant="tint"
            onPress={() => openRecovery('round')}
          />
        )}
      </View>
    );
  }

  return <QueryView query={query}>{renderRound}</QueryView>;
}
