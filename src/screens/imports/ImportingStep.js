import { formatCount } from '@qistwar/core/labels.js';
import { formatAmount } from '@qistwar/core/money.js';
import { Card } from '../../components/Card.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Text } from '../../components/Text.js';
import { StepPage } from './StepPage.js';
import { useImportProgress } from './useImportProgress.js';

export function ImportingStep({ flow }) {
  const { savedCount, totalCount } = useImportProgress(flow.upload.clientId);
  return (
    <StepPage
      flow={flow}
      icon="cloud-upload-outline"
      title="Importing your register"
      description="Either every account is saved or none is. A large register can take a minute."
    >
      <Card>
        <ProgressBar label="Import progress" value={totalCount ? savedCount / totalCount : 0} />
        <Text variant="label" className="text-center">
          {totalCount
            ? `${formatAmount(savedCount)} of ${formatCount(totalCount, 'account')}`
            : 'Reading the file…'}
        </Text>
      </Card>
    </StepPage>
  );
}
