import { formatRange } from '@qistwar/core/reports/ranges.js';
import { REPORT_SECTION_LABELS } from '@qistwar/core/reports/sections.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { buildOptions } from '../../components/form/buildOptions.js';
import { HeaderButton } from '../../components/HeaderButton.js';
import { ListRow } from '../../components/ListRow.js';
import { RowList } from '../../components/RowList.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { DownloadButton } from './DownloadButton.js';

const SECTION_OPTIONS = [{ label: 'Whole report' }, ...buildOptions(REPORT_SECTION_LABELS)];

function buildReportFile({ from, to }, section) {
  const fileName = `${section ?? 'report'}-${from}-to-${to}.csv`;
  return { path: '/exports/report', params: { from, to, section }, fileName };
}

/** Offers the report for `range` as CSV, whole or one table at a time. */
export function ExportButton({ range }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openExportScreen() {
    setIsOpen(false);
    navigation.navigate('Export');
  }

  return (
    <>
      <HeaderButton icon="download-outline" label="Export CSV" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        title="Export CSV"
        onClose={() => setIsOpen(false)}
        footer={
          <Button title="Export lists and photos" variant="secondary" onPress={openExportScreen} />
        }
      >
        <Text variant="caption">{formatRange(range)}. Opens in Excel.</Text>
        <RowList>
          {SECTION_OPTIONS.map(({ value, label }) => (
            <ListRow
              key={label}
              title={label}
              action={
                <DownloadButton name={label.toLowerCase()} file={buildReportFile(range, value)} />
              }
            />
          ))}
        </RowList>
      </Sheet>
    </>
  );
}
