import { parseCnic } from '@qistwar/core/cnic.js';
import { personEntries } from '@qistwar/core/schemas/customer.js';
import { useWatch } from 'react-hook-form';
import { useQuery } from '../../hooks/useQuery.js';
import { Button } from '../Button.js';
import { Notice } from '../Notice.js';
import { BlacklistedCnicNotice } from './BlacklistedCnicNotice.js';
import { PERSON_KINDS } from './personKinds.js';
import { convertPersonToValues } from './personValues.js';

function MatchNotice({ kind, match, tone, actionLabel, onAction }) {
  const { data: person, isLoading } = useQuery(`${PERSON_KINDS[kind].path}/${match.id}`);
  return (
    <Notice
      tone={tone}
      title={`Already a ${kind}`}
      message={`This number belongs to ${match.name}.`}
    >
      {onAction && (
        <Button
          variant="inverse"
          size="small"
          title={actionLabel}
          isLoading={isLoading}
          disabled={!person}
          onPress={() => onAction(person)}
        />
      )}
    </Notice>
  );
}

/**
 * Tells whether the typed CNIC is blacklisted or already known. `existingAction` is
 * `{ label, onPress(person) }`, offered for a known person of the same `kind`.
 */
export function CnicNotices({ form, kind, savedCnic, existingAction }) {
  const cnic = parseCnic(useWatch({ control: form.control, name: 'cnic' }));
  const isNewCnic = cnic !== null && cnic !== savedCnic;
  const { data: matches } = useQuery('/cnic-check', { cnic }, { enabled: isNewCnic });
  if (!matches) return null;
  const { otherKind } = PERSON_KINDS[kind];

  function fillBlankFields(person) {
    for (const [name, text] of Object.entries(convertPersonToValues(personEntries, person))) {
      if (text && !form.getValues(name))
        form.setValue(name, text, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <>
      <BlacklistedCnicNotice kind={kind} reason={matches.blacklistReason} />
      {matches[kind] && (
        <MatchNotice
          kind={kind}
          match={matches[kind]}
          tone="warning"
          actionLabel={existingAction?.label}
          onAction={existingAction?.onPress}
        />
      )}
      {matches[otherKind] && !matches[kind] && (
        <MatchNotice
          kind={otherKind}
          match={matches[otherKind]}
          tone="primary"
          actionLabel="Copy their details"
          onAction={fillBlankFields}
        />
      )}
    </>
  );
}
