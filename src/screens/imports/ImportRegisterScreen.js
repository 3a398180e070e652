import { ColumnsStep } from './ColumnsStep.js';
import { FileStep } from './FileStep.js';
import { ImportingStep } from './ImportingStep.js';
import { PreviewStep } from './PreviewStep.js';
import { ResultStep } from './ResultStep.js';
import { useRegisterImport } from './useRegisterImport.js';

const STEP_COMPONENTS = {
  file: FileStep,
  columns: ColumnsStep,
  preview: PreviewStep,
  importing: ImportingStep,
  result: ResultStep,
};

export function ImportRegisterScreen() {
  const flow = useRegisterImport();
  const Step = STEP_COMPONENTS[flow.step];
  // Another sheet has other columns, so the step's unsaved corrections start afresh.
  return <Step key={flow.report?.sheet} flow={flow} />;
}
