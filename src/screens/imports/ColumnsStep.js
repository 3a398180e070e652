import {
  correctColumns,
  FIELD_LABELS,
  listMissingColumns,
  UNUSED_COLUMN_LABEL,
} from '@qistwar/core/register/fields.js';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ChoiceGroup } from '../../components/form/ChoiceGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { Notice } from '../../components/Notice.js';
import { RowList } from '../../components/RowList.js';
import { Text } from '../../components/Text.js';
import { FieldSheet, getColumnTitle } from './FieldSheet.js';
import { StepPage } from './StepPage.js';

function ColumnRow({ column, onPress }) {
  return (
    <ListRow
      title={getColumnTitle(column)}
      subtitle={column.samples[0]}
      right={
        <Text
          variant="label"
          tone={column.field ? 'primary' : 'neutral'}
          className="max-w-[40%] text-right"
        >
          {FIELD_LABELS[column.field] ?? UNUSED_COLUMN_LABEL}
        </Text>
      }
      onPress={onPress}
    />
  );
}

export function ColumnsStep({ flow }) {
  const { report } = flow;
  const [columns, setColumns] = useState(report.columns);
  const [editedColumn, setEditedColumn] = useState(null);
  const missingColumns = listMissingColumns(columns);

  function assignField(field) {
    setColumns(correctColumns(columns, [{ index: editedColumn.index, field }]));
    setEditedColumn(null);
  }

  function showPreview() {
    if (columns === report.columns) return flow.goToStep('preview');
    return flow.applyOptions({ columns: columns.map(({ index, field }) => ({ index, field })) });
  }

  return (
    <StepPage
      flow={flow}
      icon="grid-outline"
      title="Check the columns"
      description={`The headings are in row ${report.headerRow}. Tap a column to change what it holds.`}
      footer={
        <Button
          title="Next"
          disabled={missingColumns.length > 0}
          isLoading={flow.isReading}
          onPress={showPreview}
        />
      }
    >
      {report.sheets.length > 1 && (
        <Card>
          <ChoiceGroup
            label="Sheet"
            hint="Sheets are imported one at a time."
            options={report.sheets.map((sheet) => ({ value: sheet, label: sheet }))}
            value={report.sheet}
            onChange={flow.chooseSheet}
          />
        </Card>
      )}
      {missingColumns.length > 0 && (
        <Notice
          tone="warning"
          title="A column is still needed"
          message={`Choose which holds ${missingColumns.join('; ')}.`}
        />
      )}
      <Card bodyClassName="py-1">
        <RowList>
          {columns
            .filter(({ heading, samples }) => heading || samples.length > 0)
            .map((column) => (
              <ColumnRow
                key={column.index}
                column={column}
                onPress={() => setEditedColumn(column)}
              />
            ))}
        </RowList>
      </Card>
      {editedColumn && (
        <FieldSheet
          column={editedColumn}
          onPick={assignField}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </StepPage>
  );
}
