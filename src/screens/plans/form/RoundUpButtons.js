import { formatRupees } from '@qistwar/core/money.js';
import { roundUpAmount } from '@qistwar/core/terms.js';
import uniq from 'lodash/uniq.js';
import { Button } from '../../../components/Button.js';
import { FieldFrame } from '../../../components/form/FieldFrame.js';
import { View } from '../../../components/View';
import { previewPricing } from './previewTerms.js';

const ROUNDING_STEPS_RUPEES = [50, 100];

/** Offers the round monthly amounts just above `installmentAmount` that give valid terms. */
export function RoundUpButtons({ values, installmentAmount, onPick }) {
  const amounts = uniq(ROUNDING_STEPS_RUPEES.map((step) => roundUpAmount(installmentAmount, step)))
    .filter((amount) => amount > installmentAmount)
    .filter((amount) =>
      previewPricing({ ...values, pricingBasis: 'installment', installmentAmount: amount }),
    );
  if (amounts.length === 0) return null;

  return (
    <FieldFrame label={`Round ${formatRupees(installmentAmount)} up to`}>
      <View className="flex-row flex-wrap gap-2">
        {amounts.map((amount) => (
          <Button
            key={amount}
            variant="tint"
            size="small"
            icon="arrow-up"
            title={formatRupees(amount)}
            aria-label={`Round up to ${formatRupees(amount)}`}
            onPress={() => onPick(amount)}
            className="grow"
          />
        ))}
      </View>
    </FieldFrame>
  );
}
