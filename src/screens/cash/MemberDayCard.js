import { listSheetRows } from '@qistwar/core/cash/daySheet.js';
import { formatRupees } from '@qistwar/core/money.js';
import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../components/Avatar.js';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { ListRow } from '../../components/ListRow.js';
import { memoByValue } from '../../components/memoByValue.js';
import { RowList } from '../../components/RowList.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { useDeferredItems } from '../../hooks/useDeferredItems.js';
import { CashEntryRow } from './CashEntryRow.js';
import { getMemberRoleLabel } from './memberRoleLabel.js';

const INITIAL_ENTRY_COUNT = 3;

export const MemberDayCard = memoByValue(function MemberDayCard({ member, date }) {
  const navigation = useNavigation();
  const { memberId, name } = member;
  const flaggedEntries = useDeferredItems(member.flaggedEntries, INITIAL_ENTRY_COUNT);
  return (
    <Card>
      <ListRow
        className="-my-2"
        left={<Avatar name={name} />}
        title={name}
        subtitle={getMemberRoleLabel(member)}
        onPress={() => navigation.navigate('CashEntries', { memberId, date })}
      />
      {listSheetRows(member).map(({ label, amount, isTotal }) => (
        <DetailRow key={label} label={label} value={formatRupees(amount)} isTotal={isTotal} />
      ))}
      {flaggedEntries.length > 0 && (
        <View className="border-t border-line pt-3">
          <Text variant="label" tone="warning">
            To check (included above)
          </Text>
          <RowList>
            {flaggedEntries.map((entry) => (
              <CashEntryRow key={entry.id} entry={entry} />
            ))}
          </RowList>
        </View>
      )}
    </Card>
  );
});
