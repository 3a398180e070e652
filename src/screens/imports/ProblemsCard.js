import { Button } from '../../components/Button.js';
import { showErrorToast } from '../../components/showToast.js';
import { saveProblemRows } from '../../services/registerFiles.js';
import { RowNotesCard } from './RowNotesCard.js';

export function ProblemsCard({ report, upload }) {
  return (
    <RowNotesCard
      title="Rows with problems"
      description="These rows are left out. Mend them in your register or in the file below, and import it again."
      tone="danger"
      notes={report.problems}
      totalCount={report.problemCount}
    >
      <Button
        variant="tint"
        size="small"
        icon="download-outline"
        title="Get these rows as a file"
        onPress={() => saveProblemRows(upload).catch(showErrorToast)}
      />
    </RowNotesCard>
  );
}
