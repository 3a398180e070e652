import { Avatar } from '../../components/Avatar.js';
import { joinDetails } from '../../components/bidiText.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { StepIndicator } from '../../components/StepIndicator.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';

const STEPS = [{ title: 'File' }, { title: 'Columns' }, { title: 'Preview' }, { title: 'Import' }];
const INDEX_BY_STEP = { file: 0, columns: 1, preview: 2, importing: 3, result: 3 };
const PREVIOUS_STEPS = { columns: 'file', preview: 'columns' };

/** The frame of every step: progress, a centred heading, the body, and the last error over `footer`. */
export function StepPage({ flow, icon, tone, title, description, footer, children }) {
  const { step, upload, errorMessage, goToStep } = flow;
  const stepIndex = INDEX_BY_STEP[step];
  const goToPreviousStep = PREVIOUS_STEPS[step] && (() => goToStep(PREVIOUS_STEPS[step]));
  useHardwareBack(goToPreviousStep);

  return (
    <Screen
      title="Import your register"
      subtitle={joinDetails([
        `Step ${stepIndex + 1} of ${STEPS.length}`,
        stepIndex > 0 && upload.file.name,
      ])}
      onBack={goToPreviousStep}
      // A step's body may hold no control, and the keyboard must still be able to scroll it.
      tabIndex={0}
      toolbar={<StepIndicator steps={STEPS} stepIndex={stepIndex} />}
      footer={
        footer && (
          <>
            {errorMessage && <Notice tone="danger" message={errorMessage} />}
            {footer}
          </>
        )
      }
    >
      <View className="items-center gap-1 pb-1">
        <Avatar icon={icon} tone={tone} size={56} className="mb-1" />
        <Text role="heading" aria-level={2} className="text-center font-bold text-xl">
          {title}
        </Text>
        <Text variant="caption" className="text-center">
          {description}
        </Text>
      </View>
      {children}
    </Screen>
  );
}
