import { formatAmount, formatRupees, parseAmount } from '@qistwar/core/money.js';
import { MAX_MONTHS } from '@qistwar/core/terms.js';
import { Card } from '../../../components/Card.js';
import { AmountField } from '../../../components/form/AmountField.js';
import { PaymentMethodField } from '../../../components/form/PaymentMethodField.js';
import { TextField } from '../../../components/form/TextField.js';
import { Notice } from '../../../components/Notice.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { FieldRow } from './FieldRow.js';
import { previewPricing } from './previewTerms.js';
import { RoundUpButtons } from './RoundUpButtons.js';
import { TenureComparison } from './TenureComparison.js';

const BASIS_OPTIONS = [
  { value: 'markup', label: 'By markup' },
  { value: 'installment', label: 'By amount' },
];

function PriceCard({ form, values }) {
  const pricingField = values.pricingBasis === 'markup' ? 'markupPct' : 'installmentAmount';
  return (
    <Card title="Price">
      <FieldRow>
        <AmountField
          form={form}
          name="cashPrice"
          label="Cash price"
          autoFocus={values.cashPrice === '' && !values.isRunning}
          nextField="advance"
        />
        <AmountField
          form={form}
          name="advance"
          label="Advance"
          placeholder="0"
          nextField={pricingField}
        />
      </FieldRow>
      {parseAmount(values.advance) > 0 && (
        <PaymentMethodField form={form} name="advanceMethod" label="Advance paid by" />
      )}
    </Card>
  );
}

function MarkupField({ form, pricing }) {
  const financedText = pricing ? formatRupees(pricing.financed) : 'amount';
  return (
    <TextField
      form={form}
      name="markupPct"
      label="Markup"
      suffix="%"
      inputMode="decimal"
      autoComplete="off"
      selectTextOnFocus
      hint={`On the financed ${financedText}: the cash price less the advance.`}
      nextField="months"
    />
  );
}

function MonthlyAmountField({ form, pricing }) {
  const hint = pricing
    ? `A markup of ${pricing.markupPct}% on the financed ${formatRupees(pricing.financed)}.`
    : 'What the customer agreed to pay each month.';
  return (
    <AmountField
      form={form}
      name="installmentAmount"
      label="Monthly amount"
      selectTextOnFocus
      hint={hint}
      nextField="months"
    />
  );
}

export function PricingFields({ form, values }) {
  const pricing = previewPricing(values);
  const BasisField = values.pricingBasis === 'markup' ? MarkupField : MonthlyAmountField;
  const setValue = (name, value) => form.setValue(name, value, { shouldDirty: true });

  function priceByAmount(installmentAmount) {
    setValue('installmentAmount', formatAmount(installmentAmount));
    setValue('pricingBasis', 'installment');
  }

  function changeBasis(basis) {
    if (basis === 'installment' && pricing) priceByAmount(pricing.installmentAmount);
    else setValue('pricingBasis', basis);
  }

  return (
    <>
      <PriceCard form={form} values={values} />
      <Card title="Installments">
        {pricing?.financed === 0 && (
          <Notice message="The advance covers the whole price, so there will be no installments." />
        )}
        <SegmentedControl
          label="Pricing"
          options={BASIS_OPTIONS}
          value={values.pricingBasis}
          onChange={changeBasis}
        />
        <BasisField form={form} pricing={pricing} />
        <TenureComparison values={values} onChange={(months) => setValue('months', months)} />
        <TextField
          form={form}
          name="months"
          label="Months"
          inputMode="numeric"
          autoComplete="off"
          selectTextOnFocus
          hint={`Or type any number up to ${MAX_MONTHS}.`}
        />
        {pricing && (
          <RoundUpButtons
            values={values}
            installmentAmount={pricing.installmentAmount}
            onPick={priceByAmount}
          />
        )}
      </Card>
    </>
  );
}
