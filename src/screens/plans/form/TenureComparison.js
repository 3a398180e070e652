import { formatRupees } from '@qistwar/core/money.js';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { FieldFrame } from '../../../components/form/FieldFrame.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { previewPricing } from './previewTerms.js';

const COMPARED_MONTHS = ['3', '6', '9', '12', '18', '24'];
// `Rs 99,999` is the longest figure that fits a third of a small phone.
const MAX_NARROW_FIGURE_LENGTH = 9;

// Each tile shows the figure that the seller did not enter.
const COMPARISON_BY_BASIS = {
  markup: {
    label: 'Each month, over',
    formatFigure: ({ installmentAmount }) => formatRupees(installmentAmount),
  },
  installment: {
    label: 'Your markup, over',
    formatFigure: ({ markupPct }) => `${markupPct}%`,
  },
};

function TenureTile({ months, figure, isSelected, onPress, className }) {
  const tone = isSelected ? 'primary' : undefined;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[`${months} months`, figure].filter(Boolean).join(', ')}
      onPress={onPress}
      className={twMerge(
        'min-h-14 grow items-center justify-center rounded-xl border-2 px-1 py-2',
        isSelected ? 'border-primary bg-primary-tint' : 'border-line bg-card',
        className,
      )}
    >
      <Text variant="small" tone={tone}>
        {months} months
      </Text>
      <Text variant="label" tone={tone} className="text-center font-semibold">
        {figure ?? '–'}
      </Text>
    </Touchable>
  );
}

export function TenureComparison({ values, onChange }) {
  const { label, formatFigure } = COMPARISON_BY_BASIS[values.pricingBasis];
  const tenures = COMPARED_MONTHS.map((months) => {
    const pricing = previewPricing({ ...values, months });
    return { months, figure: pricing && formatFigure(pricing) };
  });
  const hasLongFigure = tenures.some(({ figure }) => figure?.length > MAX_NARROW_FIGURE_LENGTH);

  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {tenures.map(({ months, figure }) => (
          <TenureTile
            key={months}
            months={months}
            figure={figure}
            isSelected={months === values.months}
            onPress={() => onChange(months)}
            className={hasLongFigure ? 'basis-32' : 'basis-[30%]'}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
