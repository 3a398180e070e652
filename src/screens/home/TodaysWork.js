import { View } from '../../components/View';
import { useIsWide } from '../../hooks/useIsWide.js';
import { DueTodayList } from './DueTodayList.js';
import { LongestOverdueList } from './LongestOverdueList.js';

/** The whole shop's due and overdue accounts. */
export function TodaysWork() {
  const isWide = useIsWide();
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
