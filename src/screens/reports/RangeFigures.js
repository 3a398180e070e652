import { formatCount } from '@qistwar/core/labels.js';
import { formatAmount, formatRupees } from '@qistwar/core/money.js';
import { useNavigation } from '@react-navigation/native';
import { FigureCard } from '../../components/FigureCard.js';
import { FigureGrid } from '../../components/FigureGrid.js';
import { Notice } from '../../components/Notice.js';
import { useSessionStore } from '../../stores/sessionStore.js';

function formatMarkup({ markup, collections }) {
  const isUnknown = collections.total > 0 && markup.unknownCollections === collections.total;
  return isUnknown ? 'Unknown' : formatRupees(markup.earned);
}

function describeAdvances({ scope, refunds }) {
  if (refunds > 0) return `Refunds ${formatRupees(refunds)}`;
  return scope === 'business' ? 'On new sales' : 'On your sales';
}

/** The figure cards of the chosen days. */
export function RangeFigures({ report }) {
  const { from, to, collections, markup, newPlans } = report;
  const navigation = useNavigation();
  const memberId = useSessionStore((session) => session.member?.id);
  const isWholeBusiness = report.scope === 'business';
  const openPayments = () => navigation.navigate('Payments', { from, to });
  const openNewPlans = () => navigation.navigate('Plans', { from, to, cancelled: false });
  const openAdvances = () =>
    navigation.navigate('Plans', {
      from,
      to,
      hasAdvance: true,
      ...(!isWholeBusiness && { memberId }),
    });

  return (
    <>
      <FigureGrid>
        <FigureCard
          label={isWholeBusiness ? 'Collected' : 'You collected'}
          value={formatRupees(collections.total)}
          caption={formatCount(collections.count, 'payment')}
          tone="success"
          onPress={openPayments}
        />
        {isWholeBusiness && (
          <FigureCard
            label="Markup earned"
            value={formatMarkup(report)}
            caption="On these payments"
            tone="success"
            onPress={openPayments}
          />
        )}
        {isWholeBusiness && (
          <FigureCard
            label="New plans"
            value={formatAmount(newPlans.count)}
            caption={`Worth ${formatRupees(newPlans.amount)}`}
            tone="primary"
            onPress={openNewPlans}
          />
        )}
        {(isWholeBusiness || report.advances > 0) && (
          <FigureCard
            label="Advances"
            value={formatRupees(report.advances)}
            caption={describeAdvances(report)}
            tone="primary"
            onPress={openAdvances}
          />
        )}
      </FigureGrid>
      {isWholeBusiness && markup.unknownCollections > 0 && (
        <Notice
          icon="information-circle"
          message={`The markup on ${formatRupees(markup.unknownCollections)} is unknown and not counted: it was paid on imported plans that have no cash price.`}
        />
      )}
    </>
  );
}
