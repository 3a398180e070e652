import { useNavigation } from '@react-navigation/native';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable';
import { View } from '../../components/View';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { usePermission } from '../../hooks/usePermission.js';
import { colors } from '../../styles/theme.js';

function QuickAction({ title, icon, isPrimary, onPress }) {
  const layoutClasses = useIsCompact() ? 'gap-1' : 'min-h-14 basis-0 flex-row gap-2';
  const colorClasses = isPrimary ? 'border-primary bg-primary' : 'border-line bg-card';
  return (
    <Touchable
      onPress={onPress}
      className={`shrink grow items-center justify-center rounded-xl border px-2 py-3 ${layoutClasses} ${colorClasses}`}
    >
      <Icon name={icon} size={22} color={isPrimary ? colors.white : colors.primary.DEFAULT} />
      <Text
        className={`text-center font-semibold text-sm ${isPrimary ? 'text-white' : 'text-ink'}`}
      >
        {title}
      </Text>
    </Touchable>
  );
}

export function QuickActions() {
  const navigation = useNavigation();
  const canSell = usePermission('editAccounts');
  return (
    <View className="flex-row gap-2">
      {canSell && (
        <QuickAction
          title="New sale"
          icon="add-circle-outline"
          isPrimary
          onPress={() => navigation.navigate('NewPlan')}
        />
      )}
      <QuickAction
        title="Record payment"
        icon="cash-outline"
        isPrimary={!canSell}
        onPress={() => navigation.navigate('RecordPayment')}
      />
      <QuickAction
        title="Calendar"
        icon="calendar-outline"
        onPress={() => navigation.navigate('Recovery', { tab: 'calendar' })}
      />
    </View>
  );
}
