import { formatCount } from '@qistwar/core/labels.js';
import { Button } from '../../components/Button.js';
import { ProblemsCard } from './ProblemsCard.js';
import { QuestionsCard } from './QuestionsCard.js';
import { ReportFigures } from './ReportFigures.js';
import { RowNotesCard } from './RowNotesCard.js';
import { SampleAccountsCard } from './SampleAccountsCard.js';
import { StepPage } from './StepPage.js';

// A row that raises one of these is left out until it is answered.
const BLOCKING_QUESTIONS = ['dateOrder', 'hasNoAdvance'];

function describePreview({ accounts, questions }, options) {
  if (accounts > 0) {
    return {
      title: 'Check the totals',
      description: 'Compare the total balance with your register.',
    };
  }
  if (questions.some((name) => BLOCKING_QUESTIONS.includes(name) && !options[name])) {
    return { title: 'A question first', description: 'Your accounts are read once you answer it.' };
  }
  return {
    title: 'No accounts to import',
    description: 'This file has no new account that is ready.',
  };
}

export function PreviewStep({ flow }) {
  const { report, upload, isReading } = flow;
  const hasAccounts = report.accounts > 0;
  const footer = hasAccounts ? (
    <Button
      title={`Import ${formatCount(report.accounts, 'account')}`}
      isLoading={isReading}
      onPress={flow.importRegister}
    />
  ) : (
    <Button
      variant="secondary"
      title="Choose another file"
      isLoading={isReading}
      onPress={flow.chooseFile}
    />
  );

  return (
    <StepPage
      flow={flow}
      icon="calculator-outline"
      {...describePreview(report, upload.options)}
      footer={footer}
    >
      <QuestionsCard report={report} options={upload.options} onChange={flow.applyOptions} />
      <ReportFigures report={report} />
      <ProblemsCard report={report} upload={upload} />
      <RowNotesCard
        title="Worth a look"
        description="These rows are imported as described."
        tone="warning"
        notes={report.warnings}
        totalCount={report.warningCount}
      />
      <SampleAccountsCard accounts={report.sampleAccounts} />
      <RowNotesCard
        title="Headings and totals"
        description="These rows are not accounts, and are passed over."
        tone="neutral"
        notes={report.skippedRows}
        totalCount={report.skippedRowCount}
      />
    </StepPage>
  );
}
