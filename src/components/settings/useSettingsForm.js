import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick.js';
import { useChangedFields } from '../form/useChangedFields.js';
import { useDiscardGuard } from '../form/useDiscardGuard.js';
import { useSchemaForm } from '../form/useSchemaForm.js';
import { showToast } from '../showToast.js';
import { saveProfileChange } from '../../stores/saveProfileChange.js';

/** A form that PATCHes `path` and goes back. It sends only edited fields, so owners do not undo each other. */
export function useSettingsForm({ path, savedMessage, ...formOptions }) {
  const navigation = useNavigation();
  const form = useSchemaForm({ ...formOptions, onSubmit: saveEditedFields });
  const { pickChanges, saveValues } = useChangedFields(
    formOptions.defaultValues,
    saveProfileChange,
  );
  useDiscardGuard(form);

  async function saveEditedFields(values) {
    const unparsedValues = form.getValues();
    const editedFieldNames = Object.keys(pickChanges(unparsedValues));
    if (editedFieldNames.length > 0) {
      await saveValues(unparsedValues, {
        method: 'patch',
        path,
        body: pick(values, editedFieldNames),
      });
      showToast(savedMessage);
    }
    navigation.goBack();
  }

  return form;
}
