import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { showErrorToast } from '../../components/showToast.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { saveRegisterTemplate } from '../../services/registerFiles.js';
import { EarlierImports } from './EarlierImports.js';
import { StepPage } from './StepPage.js';

const ROW_REQUIREMENTS = [
  'A name and a mobile number',
  'The sale date or the first due date',
  'The balance, or what was paid',
  'Any three of total price, advance, months and installment',
];

export function FileStep({ flow }) {
  return (
    <StepPage
      flow={flow}
      icon="document-text-outline"
      title="Bring in your register"
      description="Choose the Excel (.xlsx) or CSV file as you keep it. Nothing is saved until you have checked it."
      footer={
        <Button
          icon="folder-open-outline"
          title={flow.isReading ? 'Reading the file…' : 'Choose a file'}
          onPress={flow.chooseFile}
        />
      }
    >
      <Card title="Each account needs">
        {ROW_REQUIREMENTS.map((requirement) => (
          <View key={requirement} className="flex-row gap-2.5">
            <Icon name="checkmark-circle" tone="success" />
            <Text className="flex-1 text-sm">{requirement}</Text>
          </View>
        ))}
        <Button
          variant="tint"
          size="small"
          icon="download-outline"
          title="Get a blank template"
          onPress={() => saveRegisterTemplate().catch(showErrorToast)}
        />
      </Card>
      <Text variant="caption" className="text-center">
        Is your register on paper? Start a New sale and choose “This sale is already running”.
      </Text>
      <EarlierImports />
    </StepPage>
  );
}
