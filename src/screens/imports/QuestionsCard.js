import { Card } from '../../components/Card.js';
import { Checkbox } from '../../components/Checkbox.js';
import { ChoiceGroup } from '../../components/form/ChoiceGroup.js';
import { buildOptions } from '../../components/form/buildOptions.js';

const CONFIRMATION_LABELS = {
  hasNoAdvance: 'Where the register gives no advance, there was none',
  paidIncludesAdvance: 'The amounts paid include the advance',
};

const DATE_QUESTION_BY_SUSPECTED_ORDER = {
  month_first: {
    hint: '05/03/2026 is 5 March with the day first, and 3 May with the month first.',
    options: buildOptions({ day_first: 'Day first', month_first: 'Month first' }),
  },
  swapped: {
    hint: 'Excel with American settings takes a typed 05/03/2026 as 3 May. Choose one, then compare the sale dates below with your register.',
    options: buildOptions({
      swapped: 'Swap day and month back',
      day_first: 'Keep as Excel has them',
    }),
  },
};

/** Asks what the file leaves open. `questions` names the options, and `onChange` gets one of them. */
export function QuestionsCard({ report: { questions, suspectedDateOrder }, options, onChange }) {
  if (questions.length === 0) return null;
  const confirmations = Object.keys(CONFIRMATION_LABELS).filter((name) => questions.includes(name));
  return (
    <Card title="Please confirm" className="border-warning-mark">
      {questions.includes('dateOrder') && (
        <ChoiceGroup
          label="How are the dates written?"
          {...DATE_QUESTION_BY_SUSPECTED_ORDER[suspectedDateOrder]}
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
