import { PersonEditPage } from '../../components/customers/PersonEditPage.js';
import { PersonFormPage } from '../../components/customers/PersonFormPage.js';

export function GuarantorFormScreen({ route }) {
  const guarantorId = route.params?.guarantorId;
  if (guarantorId) return <PersonEditPage kind="guarantor" personId={guarantorId} />;
  return <PersonFormPage kind="guarantor" />;
}
