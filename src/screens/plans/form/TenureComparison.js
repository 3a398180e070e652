import { formatRupees } from '@qistwar/core/money.js';
import { twMerge } from 'tailwind-merge';
import { FieldFrame } from '../../../components/form/FieldFrame.js';
import { RadioGroup } from '../../../components/RadioGroup.js';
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

export function TenureComparison({ values, onChange }) {
  const { label, formatFigure } = COMPARISON_BY_BASIS[values.pricingBasis];
  const options = COMPARED_MONTHS.map((months) => {
    const pricing = previewPricing({ ...values, months });
    const caption = `${months} months`;
    if (!pricing) return { value: months, caption, label: '–', accessibleName: caption };
    const figure = formatFigure(pricing);
    return { value: months, caption, label: figure, accessibleName: `${caption}, ${figure}` };
  });
  const hasLongFigure = options.some((option) => option.label.length > MAX_NARROW_FIGURE_LENGTH);

  return (
    <FieldFrame label={label}>
      <RadioGroup
        variant="tiles"
        label={label}
        options={options}
        value={values.months}
        onChange={onChange}
        className="flex-wrap"
        optionClassName={twMerge('gap-0 py-2', hasLongFigure ? 'basis-32' : 'basis-[30%]')}
      />
    </FieldFrame>
  );
}
