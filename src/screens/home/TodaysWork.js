import { View } from 'react-native';
import { TodaysRound } from '../../components/recovery/TodaysRound.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { DueTodayList } from './DueTodayList.js';
import { LongestOverdueList } from './LongestOverdueList.js';

/** A recovery agent's own round, or the whole shop's due and overdue accounts for other roles. */
export function TodaysWork({ role }) {
  const isWide = useIsWide();
  if (role === 'recovery') return <TodaysRound />;
  return (
    <View className={`mt-2 gap-5 ${isWide ? 'flex-row items-start' : ''}`}>
      <View className={`gap-3 ${isWide ? 'flex-1' : ''}`}>
        <DueTodayList />
      </View>
      <View className={`gap-3 ${isWide ? 'w-panel' : ''}`}>
        <LongestOverdueList />
      </View>
    </View>
  );
}
