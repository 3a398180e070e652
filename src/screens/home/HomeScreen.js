import { formatDay } from '@qistwar/core/days.js';
import { joinDetails } from '../../components/bidiText.js';
import { Card } from '../../components/Card.js';
import { CashInHandCard } from '../../components/cash/CashInHandCard.js';
import { CustomersEmptyState } from '../../components/customers/CustomersEmptyState.js';
import { HeldPaymentsNotice } from '../../components/offline/HeldPaymentsNotice.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { DeletionNotice } from '../../components/settings/DeletionNotice.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { useSessionStore } from '../../stores/sessionStore.js';
import { AgentHome } from './AgentHome.js';
import { DashboardFigures } from './DashboardFigures.js';
import { FindCustomerButton } from './FindCustomerButton.js';
import { QuickActions } from './QuickActions.js';
import { TodaysWork } from './TodaysWork.js';

function ShopHome({ business, member }) {
  const today = useToday();
  const query = useQuery('/dashboard');

  return (
    <Screen
      variant="tab"
      width="wide"
      title={business.name}
      subtitle={joinDetails([formatDay(today), member.name])}
      right={query.data?.hasCustomers && <FindCustomerButton />}
      onRefresh={query.refresh}
      isRefreshing={query.isRefreshing}
    >
      <DeletionNotice />
      <HeldPaymentsNotice />
      <QueryView query={query} hasFigures>
        {(dashboard) => (
          <>
            {!dashboard.hasCustomers && (
              <Card>
                <CustomersEmptyState className="px-0 py-2" />
              </Card>
            )}
            <DashboardFigures dashboard={dashboard} />
            {dashboard.hasCustomers && <QuickActions />}
            {dashboard.hasCustomers && <CashInHandCard />}
            {dashboard.hasCustomers && <TodaysWork />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function HomeScreen() {
  const { business, member } = useSessionStore();
  if (member.role === 'recovery') return <AgentHome member={member} />;
  return <ShopHome business={business} member={member} />;
}
