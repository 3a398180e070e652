import { Card } from '../Card.js';
import { PhotoField } from '../form/PhotoField.js';
import { PERSON_KINDS } from './personKinds.js';

export function CnicPhotoFields({ form, kind, person }) {
  const { formPath, idParam } = PERSON_KINDS[kind];
  const fieldProps = {
    form,
    formPath: person ? `${formPath}?${idParam}=${person.id}` : formPath,
    isOptional: true,
  };
  return (
    <Card title="CNIC photos">
      <PhotoField name="cnicFrontUrl" label="Front of the card" {...fieldProps} />
      <PhotoField name="cnicBackUrl" label="Back of the card" {...fieldProps} />
    </Card>
  );
}
