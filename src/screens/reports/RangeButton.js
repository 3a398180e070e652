import { CUSTOM_RANGE } from '@qistwar/core/reports/ranges.js';
import { reportRangeSchema } from '@qistwar/core/schemas/report.js';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { DateField } from '../../components/form/DateField.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { HeaderButton } from '../../components/HeaderButton.js';
import { Sheet } from '../../components/Sheet.js';

function RangeSheet({ range: { from, to }, onSubmit, onClose }) {
  const form = useSchemaForm({ schema: reportRangeSchema, defaultValues: { from, to }, onSubmit });
  return (
    <Sheet
      isOpen
      title="Choose dates"
      onClose={onClose}
      footer={<Button title="Show these dates" onPress={form.submit} />}
    >
      <DateField form={form} name="from" label="From" />
      <DateField form={form} name="to" label="To" />
    </Sheet>
  );
}

/** Asks for any two days. `onChange` receives the route parameters that select them. */
export function RangeButton({ range, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectRange({ from, to }) {
    setIsOpen(false);
    onChange({ preset: undefined, from, to });
  }

  return (
    <>
      <HeaderButton
        icon="calendar-outline"
        label="Choose dates"
        variant={range.preset === CUSTOM_RANGE ? 'primary' : 'secondary'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RangeSheet range={range} onSubmit={selectRange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
