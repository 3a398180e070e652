import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { useCashBalances } from '../../components/cash/useCashBalances.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PagedList } from '../../components/PagedList.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { usePermission } from '../../hooks/usePermission.js';
import { HandoverCard } from './HandoverCard.js';
import { HandoverSheet } from './HandoverSheet.js';
import { OwnCashCard } from './OwnCashCard.js';
import { PendingHandovers } from './PendingHandovers.js';
import { TeamCashList } from './TeamCashList.js';

const TAB_OPTIONS = [
  { value: 'current', label: 'Now' },
  { value: 'history', label: 'Hand-overs' },
];

function CurrentCash({ canManage }) {
  const { query, ownBalance, otherBalances, unsentAmount } = useCashBalances();
  const [selectedBalance, setSelectedBalance] = useState(null);

  return (
    <ScrollBody width="form" onRefresh={query.refresh} isRefreshing={query.isRefreshing}>
      <QueryView query={query}>
        {() => (
          <>
            {ownBalance && (
              <OwnCashCard
                balance={ownBalance}
                unsentAmount={unsentAmount}
                onHandOver={() => setSelectedBalance(ownBalance)}
              />
            )}
            <PendingHandovers />
            {canManage && <TeamCashList balances={otherBalances} onSelect={setSelectedBalance} />}
          </>
        )}
      </QueryView>
      {selectedBalance && (
        <HandoverSheet
          balance={selectedBalance}
          isOwn={selectedBalance.memberId === ownBalance?.memberId}
          onClose={() => setSelectedBalance(null)}
        />
      )}
    </ScrollBody>
  );
}

function HandoverHistory() {
  return (
    <PagedList
      query={usePagedQuery('/handovers')}
      width="form"
      empty={
        <EmptyState
          icon="swap-horizontal-outline"
          title="No hand-overs yet"
          message="Cash that is handed to the owner is listed here."
        />
      }
      renderItem={(handover) => <HandoverCard handover={handover} />}
    />
  );
}

export function CashScreen({ navigation }) {
  const [tab, setTab] = useState('current');
  const canManage = usePermission('manageCash');
  return (
    <Screen
      title="Cash in hand"
      width="form"
      scroll={false}
      right={
        canManage && (
          <Button
            size="small"
            variant="secondary"
            title="Day sheet"
            onPress={() => navigation.navigate('DaySheet')}
          />
        )
      }
      toolbar={
        <SegmentedControl label="View" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      }
    >
      {tab === 'current' ? <CurrentCash canManage={canManage} /> : <HandoverHistory />}
    </Screen>
  );
}
