import { useState } from 'react';
import { getErrorMessage } from '../../components/getErrorMessage.js';
import { showToast } from '../../components/showToast.js';
import { requestApi } from '../../services/api.js';
import { createClientId } from '../../services/clientId.js';
import { buildRegisterRequest, pickRegisterFile } from '../../services/registerFiles.js';
import { saveChange } from '../../stores/saveChange.js';

const INITIAL_STATE = {
  step: 'file',
  upload: null,
  report: null,
  isReading: false,
  errorMessage: null,
};

/**
 * The state of one import. `step` is file, columns, preview, importing or result. `upload` is
 * `{ file, options, clientId }`, and `report` is always the server's response to that upload.
 */
export function useRegisterImport() {
  const [state, setState] = useState(INITIAL_STATE);
  const updateState = (changes) => setState((current) => ({ ...current, ...changes }));
  const goToStep = (step) => updateState({ step, errorMessage: null });

  async function loadPreview(file, options, nextStep) {
    const upload = { file, options, clientId: createClientId() };
    updateState({ isReading: true, errorMessage: null });
    try {
      const report = await requestApi(buildRegisterRequest('/imports/preview', upload));
      updateState({ step: nextStep, upload, report, isReading: false });
    } catch (error) {
      updateState({ isReading: false, errorMessage: getErrorMessage(error) });
    }
  }

  async function chooseFile() {
    try {
      const file = await pickRegisterFile();
      if (file) await loadPreview(file, {}, 'columns');
    } catch (error) {
      updateState({ errorMessage: getErrorMessage(error) });
    }
  }

  async function importRegister() {
    goToStep('importing');
    try {
      const report = await saveChange(buildRegisterRequest('/imports', state.upload));
      updateState({ step: 'result', report });
      if (report.id) showToast('Register imported');
    } catch (error) {
      updateState({ step: 'preview', errorMessage: getErrorMessage(error) });
    }
  }

  // Both are ignored during a read, so that two responses cannot arrive out of order.
  async function chooseSheet(sheet) {
    if (!state.isReading) await loadPreview(state.upload.file, { sheet }, 'columns');
  }

  async function applyOptions(changes) {
    const { file, options } = state.upload;
    if (!state.isReading) await loadPreview(file, { ...options, ...changes }, 'preview');
  }

  return { ...state, goToStep, chooseFile, chooseSheet, applyOptions, importRegister };
}
