import { addDays } from '@qistwar/core/days.js';
import { MAX_PROMISE_DAYS } from '@qistwar/core/rounds/visits.js';
import { useWatch } from 'react-hook-form';
import { AmountField } from '../form/AmountField.js';
import { DateField } from '../form/DateField.js';
import { PillFilter } from '../PillFilter.js';

const DAY_SHORTCUTS = [
  { label: 'Today', dayCount: 0 },
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In 3 days', dayCount: 3 },
  { label: 'In a week', dayCount: 7 },
];

export function PromiseFields({ form, today }) {
  const promisedDate = useWatch({ control: form.control, name: 'promisedDate' });
  return (
    <>
      <AmountField form={form} name="promisedAmount" label="Promised amount" />
      <DateField
        form={form}
        name="promisedDate"
        label="Promised day"
        minDay={today}
        maxDay={addDays(today, MAX_PROMISE_DAYS)}
      />
      <PillFilter
        label="Usual days"
        options={DAY_SHORTCUTS.map(({ label, dayCount }) => ({
          label,
          value: addDays(today, dayCount),
        }))}
        value={promisedDate}
        onChange={(day) => form.setValue('promisedDate', day, { shouldValidate: true })}
      />
    </>
  );
}
