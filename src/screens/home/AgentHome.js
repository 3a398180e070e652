import { formatDay } from '@qistwar/core/days.js';
import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '../../components/bidiText.js';
import { CashInHandCard } from '../../components/cash/CashInHandCard.js';
import { HeaderButton } from '../../components/HeaderButton.js';
import { HeldPaymentsNotice } from '../../components/offline/HeldPaymentsNotice.js';
import { QueryView } from '../../components/QueryView.js';
import { RoundList } from '../../components/recovery/RoundList.js';
import { RoundProgress } from '../../components/recovery/RoundProgress.js';
import { RunSheetButton } from '../../components/recovery/RunSheetButton.js';
import { useRecoveryFilter } from '../../components/recovery/useRecoveryFilter.js';
import { Screen } from '../../components/Screen.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { DeletionNotice } from '../../components/settings/DeletionNotice.js';
import { SplitView } from '../../components/SplitView.js';
import { Text } from '../../components/Text.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { useSessionStore } from '../../stores/sessionStore.js';
import { DashboardFigures } from './DashboardFigures.js';

function ShopFigures() {
  const businessName = useSessionStore((session) => session.business?.name);
  return (
    <>
      <Text role="heading" aria-level={2} variant="strong" className="mt-2">
        {businessName}
      </Text>
      <QueryView query={useQuery('/dashboard')} skeletonRowCount={2}>
        {(dashboard) => <DashboardFigures dashboard={dashboard} wideColumnCount={1} />}
      </QueryView>
    </>
  );
}

/** A recovery agent's Home: their round, with the shop's figures after or beside it. */
export function AgentHome({ member }) {
  const navigation = useNavigation();
  const today = useToday();
  const isWide = useIsWide();
  const isCompact = useIsCompact();
  const { filter } = useRecoveryFilter();

  const renderHeader = (round) => (
    <>
      <DeletionNotice />
      <HeldPaymentsNotice />
      {round && (
        <RoundProgress round={round}>
          {!filter.memberId && (
            <Text variant="small">
              No customers are assigned to you yet, so this round covers the whole shop.
            </Text>
          )}
          {!isWide && <CashInHandCard isNested />}
        </RoundProgress>
      )}
      {!round && !isWide && <CashInHandCard />}
    </>
  );

  const roundList = (
    <RoundList
      filter={filter}
      renderHeader={renderHeader}
      footer={!isWide && <ShopFigures />}
      emptyAction={{
        actionLabel: 'Open the calendar',
        onAction: () => navigation.navigate('Recovery', { tab: 'calendar' }),
      }}
    />
  );

  return (
    <Screen
      variant="tab"
      scroll={false}
      title="Today's round"
      subtitle={joinDetails([formatDay(today), member.name])}
      right={
        <>
          <RunSheetButton filter={filter} variant="secondary" isCompact={isCompact} />
          <HeaderButton
            label="Record payment"
            icon="cash-outline"
            variant="primary"
            onPress={() => navigation.navigate('RecordPayment')}
          />
        </>
      }
    >
      <SplitView
        primary={roundList}
        secondary={
          <ScrollBody>
            <CashInHandCard />
            <ShopFigures />
          </ScrollBody>
        }
      />
    </Screen>
  );
}
