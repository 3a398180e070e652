import { DATE_ORDER_LABELS } from '@qistwar/core/register/fields.js';
import { Card } from '../../components/Card.js';
import { Checkbox } from '../../components/Checkbox.js';
import { ChoiceGroup } from '../../components/form/ChoiceGroup.js';
import { toOptions } from '../../components/form/toOptions.js';

const CONFIRMATION_LABELS = {
  hasNoAdvance: 'Where the register gives no advance, there was none',
  paidIncludesAdvance: 'The amounts paid include the advance',
};

/** Asks what the file leaves open. `questions` names the options, and `onChange` gets one of them. */
export function QuestionsCard({ questions, options, onChange }) {
  if (questions.length === 0) return null;
  const confirmations = Object.keys(CONFIRMATION_LABELS).filter((name) => questions.includes(name));
  return (
    <Card title="Please confirm" className="border-warning-mark">
      {questions.includes('dateOrder') && (
        <ChoiceGroup
          label="How are the dates written?"
          hint="05/03/2026 is 5 March with the day first, and 3 May with the month first."
          options={toOptions(DATE_ORDER_LABELS)}
          value={options.dateOrder}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
      {confirmations.map((name) => (
        <Checkbox
          key={name}
          label={CONFIRMATION_LABELS[name]}
          isChecked={Boolean(options[name])}
          onChange={(isChecked) => onChange({ [name]: isChecked })}
        />
      ))}
    </Card>
  );
}
