import { Button } from './Button.js';

/** Expands and collapses a list of `totalCount` rows. `pluralName` is what the rows are called. */
export function ShowAllButton({ totalCount, pluralName, isExpanded, onChange }) {
  return (
    <Button
      variant="secondary"
      size="small"
      title={isExpanded ? 'Show fewer' : `Show all ${totalCount} ${pluralName}`}
      onPress={() => onChange(!isExpanded)}
    />
  );
}
