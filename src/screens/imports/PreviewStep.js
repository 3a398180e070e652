import { formatCount } from '@qistwar/core/labels.js';
import { Button } from '../../components/Button.js';
import { ProblemsCard } from './ProblemsCard.js';
import { QuestionsCard } from './QuestionsCard.js';
import { ReportFigures } from './ReportFigures.js';
import { RowNotesCard } from './RowNotesCard.js';
import { SampleAccountsCard } from './SampleAccountsCard.js';
import { StepPage } from './StepPage.js';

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
      title={hasAccounts ? 'Check the totals' : 'No accounts to import'}
      description={
        hasAccounts
          ? 'Compare the total balance with your register.'
          : 'This file has no new account that is ready.'
      }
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
