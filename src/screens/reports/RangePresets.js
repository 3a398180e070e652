import { listPresetRanges } from '@qistwar/core/reports/ranges.js';
import { PillFilter } from '../../components/PillFilter.js';
import { useToday } from '../../hooks/useToday.js';

/** `onChange` receives the route parameters that select the chosen preset. */
export function RangePresets({ range, onChange }) {
  const options = listPresetRanges(useToday()).map(({ preset, label }) => ({
    value: preset,
    label,
  }));
  return (
    <PillFilter
      label="Dates"
      options={options}
      value={range.preset}
      onChange={(preset) => onChange({ preset, from: undefined, to: undefined })}
    />
  );
}
