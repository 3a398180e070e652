import { useNavigation } from '@react-navigation/native';
import { SubmitButton } from '../form/SubmitButton.js';
import { useDiscardGuard } from '../form/useDiscardGuard.js';
import { Screen } from '../Screen.js';
import { PersonFields } from './PersonFields.js';
import { PERSON_KINDS } from './personKinds.js';
import { usePersonForm } from './usePersonForm.js';

/** The full-screen form that edits `person`, or else adds one and opens their profile. */
export function PersonFormPage({ kind, person, draft, notice }) {
  const navigation = useNavigation();

  function openProfile({ id }) {
    const { detailScreen, idParam } = PERSON_KINDS[kind];
    navigation.replace(detailScreen, { [idParam]: id });
  }

  const form = usePersonForm({
    kind,
    person,
    draft,
    onSaved: person ? navigation.goBack : openProfile,
  });
  useDiscardGuard(form);

  return (
    <Screen
      title={`${person ? 'Edit' : 'New'} ${kind}`}
      width="form"
      footer={<SubmitButton form={form} title={`Save ${kind}`} />}
    >
      {notice}
      <PersonFields
        form={form}
        kind={kind}
        person={person}
        existingAction={person ? undefined : { label: 'Open their profile', onPress: openProfile }}
      />
    </Screen>
  );
}
