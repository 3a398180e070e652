import { formatCount } from '@qistwar/core/labels.js';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { confirmUndoImport } from './confirmUndoImport.js';
import { ProblemsCard } from './ProblemsCard.js';
import { ReportFigures } from './ReportFigures.js';
import { StepPage } from './StepPage.js';

export function ResultStep({ flow }) {
  const navigation = useNavigation();
  const { report, upload } = flow;
  const nextSheet = report.sheets[report.sheets.indexOf(report.sheet) + 1];

  async function undoImport() {
    if (await confirmUndoImport(report)) flow.goToStep('file');
  }

  return (
    <StepPage
      flow={flow}
      icon="checkmark"
      tone="success"
      title={`${formatCount(report.accounts, 'account')} imported`}
      description={
        report.id
          ? 'You can undo this import until one of its accounts changes.'
          : 'These accounts were added in the meantime.'
      }
      footer={
        <Button
          title="See customers"
          onPress={() => navigation.popTo('Tabs', { screen: 'Customers' })}
        />
      }
    >
      <ReportFigures report={report} />
      <ProblemsCard report={report} upload={upload} />
      {nextSheet && (
        <Button
          variant="tint"
          title={`Import sheet “${nextSheet}”`}
          onPress={() => flow.chooseSheet(nextSheet)}
        />
      )}
      <Button variant="tint" title="Import another file" onPress={flow.chooseFile} />
      {report.id && <Button variant="dangerTint" title="Undo this import" onPress={undoImport} />}
    </StepPage>
  );
}
