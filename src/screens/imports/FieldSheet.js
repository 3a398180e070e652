import { FIELD_LABELS_BY_GROUP } from '@qistwar/core/register/fields.js';
import { joinDetails } from '../../components/bidiText.js';
import { Button } from '../../components/Button.js';
import { ChoiceGroup } from '../../components/form/ChoiceGroup.js';
import { buildOptions } from '../../components/form/buildOptions.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';

export const getColumnTitle = ({ heading, index }) => heading || `Column ${index + 1}`;

/** Asks what `column` holds. `onPick` gets a field, or null to leave the column out. */
export function FieldSheet({ column, onPick, onClose }) {
  return (
    <Sheet
      isOpen
      title={getColumnTitle(column)}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          title="Do not import this column"
          onPress={() => onPick(null)}
        />
      }
    >
      {column.samples.length > 0 && <Text variant="caption">{joinDetails(column.samples)}</Text>}
      {Object.entries(FIELD_LABELS_BY_GROUP).map(([group, labels]) => (
        <ChoiceGroup
          key={group}
          label={group}
          options={buildOptions(labels)}
          value={column.field}
          onChange={onPick}
        />
      ))}
    </Sheet>
  );
}
