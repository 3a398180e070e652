import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { IconButton } from '../../../components/IconButton.js';
import { QueryView } from '../../../components/QueryView.js';
import { Screen } from '../../../components/Screen.js';
import { View } from '../../../components/View';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { usePermission } from '../../../hooks/usePermission.js';
import { useQuery } from '../../../hooks/useQuery.js';
import { PlanActionsCard } from '../actions/PlanActionsCard.js';
import { ProductRows, TermRows } from '../PlanFieldRows.js';
import { BalanceCard } from './BalanceCard.js';
import { DocumentsCard } from './DocumentsCard.js';
import { GuarantorsCard } from './GuarantorsCard.js';
import { HistoryCard } from './HistoryCard.js';
import { PaymentsCard } from './PaymentsCard.js';
import { ScheduleCard } from './ScheduleCard.js';

function PlanCards({ plan, hasTwoColumns }) {
  return (
    <View className={hasTwoColumns ? 'flex-row items-start gap-3' : 'gap-3'}>
      <View className={hasTwoColumns ? 'flex-1 gap-3' : 'gap-3'}>
        <BalanceCard plan={plan} />
        <ScheduleCard installments={plan.installments} />
        <PaymentsCard plan={plan} />
      </View>
      <View className={hasTwoColumns ? 'w-panel gap-3' : 'gap-3'}>
        <DocumentsCard plan={plan} />
        <Card title="Sale">
          <ProductRows plan={plan} />
          <TermRows plan={plan} />
        </Card>
        <GuarantorsCard guarantors={plan.guarantors} />
        {!plan.isFromBook && <HistoryCard plan={plan} />}
        <PlanActionsCard plan={plan} />
      </View>
    </View>
  );
}

/** `variant` is Screen's: 'stack' for a screen of its own, 'pane' beside the plan list. */
export function PlanDetail({ planId, variant }) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const canEdit = usePermission('editAccounts');
  const query = useQuery(`/plans/${planId}`);
  const plan = query.data;
  const hasTwoColumns = isWide && variant === 'stack';

  const editButton = canEdit && plan && !plan.isFromBook && (
    <IconButton
      icon="create-outline"
      label="Edit plan"
      variant="secondary"
      onPress={() => navigation.navigate('EditPlan', { planId })}
    />
  );
  const paymentButton = plan?.balance > 0 && (
    <Button
      title="Record payment"
      icon="cash-outline"
      size={isWide ? 'small' : 'regular'}
      onPress={() => navigation.navigate('RecordPayment', { planId })}
    />
  );

  return (
    <Screen
      title={plan?.productName ?? 'Plan'}
      subtitle={plan?.agreementNumber}
      variant={variant}
      width={hasTwoColumns ? 'wide' : 'content'}
      right={
        <>
          {editButton}
          {isWide && paymentButton}
        </>
      }
      footer={!isWide && paymentButton}
      onRefresh={query.refresh}
      isRefreshing={query.isRefreshing}
    >
      <QueryView query={query}>
        {() => <PlanCards plan={plan} hasTwoColumns={hasTwoColumns} />}
      </QueryView>
    </Screen>
  );
}
