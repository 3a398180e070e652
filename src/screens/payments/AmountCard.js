import { describeOverpayment } from '@qistwar/core/allocation.js';
import { formatAmount, formatRupees } from '@qistwar/core/money.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { AmountField } from '../../components/form/AmountField.js';
import { View } from '../../components/View';
import { useIsWide } from '../../hooks/useIsWide.js';
import { AllocationSummary } from './AllocationSummary.js';
import { listAmountSuggestions } from './amountSuggestions.js';

/** `amount` is the typed amount, or 0 while the text is not an amount. */
export function AmountCard({ form, plan, amount }) {
  const isWide = useIsWide();
  const suggestions = listAmountSuggestions(plan);
  const isOverpayment = amount > plan.balance;

  function fillAmount(suggestedAmount) {
    form.setValue('amount', formatAmount(suggestedAmount), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <Card>
      <AmountField
        form={form}
        name="amount"
        label="Amount"
        autoFocus={isWide}
        selectTextOnFocus
        isLarge
        {...(isOverpayment && { error: describeOverpayment(plan, amount) })}
      />
      {suggestions.length > 1 && (
        <View className="flex-row flex-wrap gap-2">
          {suggestions.map((suggestion) => (
            <Button
              key={suggestion.label}
              size="small"
              variant={suggestion.amount === amount ? 'tint' : 'secondary'}
              title={suggestion.label}
              aria-label={`${suggestion.label}, ${formatRupees(suggestion.amount)}`}
              onPress={() => fillAmount(suggestion.amount)}
              className="grow px-2"
            />
          ))}
        </View>
      )}
      {amount > 0 && !isOverpayment && <AllocationSummary plan={plan} amount={amount} />}
    </Card>
  );
}
