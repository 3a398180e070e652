import { useQuery } from '../../hooks/useQuery.js';
import { QueryView } from '../QueryView.js';
import { Screen } from '../Screen.js';
import { PersonFormPage } from './PersonFormPage.js';
import { PERSON_KINDS } from './personKinds.js';

/** Loads a customer or guarantor, then shows their form. */
export function PersonEditPage({ kind, personId }) {
  const query = useQuery(`${PERSON_KINDS[kind].path}/${personId}`);
  if (query.data) return <PersonFormPage kind={kind} person={query.data} />;
  return (
    <Screen title={`Edit ${kind}`} width="form">
      <QueryView query={query} />
    </Screen>
  );
}
