import { formatCount } from '@qistwar/core/labels.js';
import { formatAmount, formatRupees } from '@qistwar/core/money.js';
import { useNavigation } from '@react-navigation/native';
import { FigureCard } from '../../components/FigureCard.js';
import { FigureGrid } from '../../components/FigureGrid.js';
import { usePermission } from '../../hooks/usePermission.js';
import { useToday } from '../../hooks/useToday.js';

export function DashboardFigures({ dashboard, wideColumnCount }) {
  const { dueToday, overdueTotal, collectedToday, activePlans, pendingAmount } = dashboard;
  const navigation = useNavigation();
  const today = useToday();
  const collectorCaption = usePermission('viewAllReports') ? 'By the whole team' : 'By you';

  return (
    <FigureGrid wideColumnCount={wideColumnCount}>
      <FigureCard
        label="Due today"
        value={formatRupees(dueToday.amount)}
        caption={formatCount(dueToday.count, 'installment')}
        tone={dueToday.amount > 0 ? 'warning' : 'neutral'}
        onPress={() => navigation.navigate('Recovery', { tab: 'calendar' })}
      />
      <FigureCard
        label="Overdue"
        value={formatRupees(overdueTotal)}
        caption={overdueTotal > 0 ? 'To be recovered' : 'Nobody is late'}
        tone={overdueTotal > 0 ? 'danger' : 'neutral'}
        onPress={() => navigation.navigate('Recovery', { tab: 'overdue' })}
      />
      <FigureCard
        label="Collected today"
        value={formatRupees(collectedToday)}
        caption={
          pendingAmount > 0 ? `${formatRupees(pendingAmount)} not sent yet` : collectorCaption
        }
        tone="success"
        onPress={() => navigation.navigate('Payments', { from: today, to: today })}
      />
      <FigureCard
        label="Active plans"
        value={formatAmount(activePlans)}
        caption="Being paid off"
        tone="primary"
        onPress={() => navigation.navigate('Plans', { status: 'active' })}
      />
    </FigureGrid>
  );
}
