import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick.js';
import { useDiscardGuard } from '../../components/form/useDiscardGuard.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { showToast } from '../../components/showToast.js';
import { saveProfileChange } from '../../stores/saveProfileChange.js';

/** A form that PATCHes `path` and goes back. It sends only edited fields, so owners do not undo each other. */
export function useSettingsForm({ path, savedMessage, ...formOptions }) {
  const navigation = useNavigation();
  const form = useSchemaForm({ ...formOptions, onSubmit: saveEditedFields });
  const { dirtyFields } = form.formState;
  useDiscardGuard(form);

  async function saveEditedFields(values) {
    const editedFieldNames = Object.keys(dirtyFields).filter((name) => dirtyFields[name]);
    if (editedFieldNames.length > 0) {
      await saveProfileChange({ method: 'patch', path, body: pick(values, editedFieldNames) });
      showToast(savedMessage);
    }
    navigation.goBack();
  }

  return form;
}
