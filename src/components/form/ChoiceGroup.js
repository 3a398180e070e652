import { RadioGroup } from '../RadioGroup.js';
import { FieldFrame } from './FieldFrame.js';

/** A labelled radio group, drawn as wrapping pills or as one row of tiles. */
export function ChoiceGroup({ label, options, value, onChange, variant = 'pills', ...frameProps }) {
  return (
    <FieldFrame label={label} {...frameProps}>
      <RadioGroup
        {...{ label, options, value, onChange, variant }}
        className="flex-wrap"
        optionClassName="max-w-full"
      />
    </FieldFrame>
  );
}
