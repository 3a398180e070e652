import { CATEGORY_LABELS, formatCount } from '@qistwar/core/labels.js';
import { formatRupees } from '@qistwar/core/money.js';
import { formatMonth } from '@qistwar/core/rounds/calendar.js';
import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash/orderBy.js';
import { Card } from '../../components/Card.js';
import { PaintNearViewport } from '../../components/PaintNearViewport';
import { Text } from '../../components/Text.js';
import { colors } from '../../styles/theme.js';
import { BarChart } from './BarChart.js';
import { buildBarLabels } from './barLabels.js';
import { BreakdownRow } from './BreakdownRow.js';
import { CardRow } from './CardRow.js';

function useOpenInstallments() {
  const navigation = useNavigation();
  return ({ from, to }) =>
    navigation.navigate('Installments', { ...(from && { dueFrom: from }), dueTo: to });
}

function UpcomingCard({ upcoming: { total, byMonth } }) {
  const openInstallments = useOpenInstallments();
  const bars = byMonth.map((period) => ({
    ...buildBarLabels(period, 'month'),
    amount: period.amount,
    onPress: () => openInstallments(period),
  }));
  return (
    <Card title="Falling due">
      <Text variant="caption" className="-mt-2">
        {formatRupees(total)} from today to the end of {formatMonth(byMonth.at(-1).month)}
      </Text>
      <BarChart bars={bars} color={colors.warning.mark} />
    </Card>
  );
}

function CategoriesCard({ outstanding }) {
  const navigation = useNavigation();
  return (
    <Card title="Outstanding by category">
      {orderBy(outstanding.byCategory, 'amount', 'desc').map(({ category, count, amount }) => (
        <BreakdownRow
          key={category}
          label={CATEGORY_LABELS[category]}
          caption={formatCount(count, 'plan')}
          amount={amount}
          total={outstanding.total}
          onPress={() => navigation.navigate('Plans', { category, open: true })}
        />
      ))}
    </Card>
  );
}

function ArrearsCard({ arrears }) {
  const openInstallments = useOpenInstallments();
  return (
    <Card title="Overdue by age" className="grow">
      {arrears.byAge.map((period) => (
        <BreakdownRow
          key={period.label}
          label={period.label}
          caption={formatCount(period.count, 'installment')}
          amount={period.amount}
          total={arrears.total}
          tone="danger"
          onPress={() => openInstallments(period)}
        />
      ))}
    </Card>
  );
}

function TopOverdueCard({ customers }) {
  const navigation = useNavigation();
  return (
    <Card title="Top overdue customers" className="grow">
      {customers.map(({ customerId, name, count, daysLate, amount }) => (
        <BreakdownRow
          key={customerId}
          label={name}
          caption={`${formatCount(daysLate, 'day')} late · ${count} unpaid`}
          amount={amount}
          total={customers[0].amount}
          tone="danger"
          onPress={() => navigation.navigate('CustomerDetail', { customerId })}
        />
      ))}
      {customers.length === 0 && <Text variant="caption">Nobody is late.</Text>}
    </Card>
  );
}

export function BalanceBreakdowns({ report }) {
  return (
    <>
      <PaintNearViewport estimatedHeight={300}>
        <UpcomingCard upcoming={report.upcoming} />
      </PaintNearViewport>
      <PaintNearViewport estimatedHeight={1300}>
        <CardRow>
          <>
            <CategoriesCard outstanding={report.outstanding} />
            <ArrearsCard arrears={report.arrears} />
          </>
          <TopOverdueCard customers={report.topOverdue} />
        </CardRow>
      </PaintNearViewport>
    </>
  );
}
