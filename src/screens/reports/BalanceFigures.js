import { formatDay } from '@qistwar/core/days.js';
import { formatCount } from '@qistwar/core/labels.js';
import { formatAmount, formatRupees } from '@qistwar/core/money.js';
import { useNavigation } from '@react-navigation/native';
import { FigureCard } from '../../components/FigureCard.js';
import { FigureGrid } from '../../components/FigureGrid.js';

function describeDefaults({ defaults, to, today }) {
  const share = `${formatAmount(defaults.defaultedCount)} of ${formatCount(defaults.soldCount, 'plan')}`;
  return to < today ? `${share} sold up to ${formatDay(to)}` : share;
}

export function BalanceFigures({ report }) {
  const { outstanding, arrears } = report;
  const [thisMonth] = report.upcoming.byMonth;
  const navigation = useNavigation();
  return (
    <FigureGrid>
      <FigureCard
        label="Outstanding"
        value={formatRupees(outstanding.total)}
        caption={formatCount(outstanding.count, 'open plan')}
        tone="primary"
        onPress={() => navigation.navigate('Plans', { open: true })}
      />
      <FigureCard
        label="Yet to fall due"
        value={formatRupees(thisMonth.amount)}
        caption="Rest of this month"
        tone="warning"
        onPress={() =>
          navigation.navigate('Installments', { dueFrom: thisMonth.from, dueTo: thisMonth.to })
        }
      />
      <FigureCard
        label="Overdue"
        value={formatRupees(arrears.total)}
        caption={formatCount(arrears.count, 'installment')}
        tone={arrears.total > 0 ? 'danger' : 'neutral'}
        onPress={() => navigation.navigate('Recovery', { tab: 'overdue' })}
      />
      <FigureCard
        label="Default rate"
        value={`${report.defaultRate}%`}
        caption={describeDefaults(report)}
        tone={report.defaultRate > 0 ? 'danger' : 'neutral'}
        onPress={() => navigation.navigate('Plans', { status: 'defaulted', to: report.to })}
      />
    </FigureGrid>
  );
}
