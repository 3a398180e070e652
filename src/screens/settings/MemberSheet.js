import { formatDay, getBusinessDay } from '@qistwar/core/days.js';
import { changeRoleSchema } from '@qistwar/core/schemas/team.js';
import { isolateText } from '../../components/bidiText.js';
import { Button } from '../../components/Button.js';
import { confirmRemoval } from '../../components/confirmRemoval.js';
import { DetailRow } from '../../components/DetailRow.js';
import { SubmitButton } from '../../components/form/SubmitButton.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { Notice } from '../../components/Notice.js';
import { Sheet } from '../../components/Sheet.js';
import { showToast } from '../../components/showToast.js';
import { saveProfileChange } from '../../stores/saveProfileChange.js';
import { RoleField } from './RoleField.js';

function MemberActions({ member, onClose }) {
  const path = `/members/${member.id}`;
  const form = useSchemaForm({
    schema: changeRoleSchema,
    defaultValues: { role: member.role },
    async onSubmit(body) {
      await saveProfileChange({ method: 'patch', path, body });
      onClose();
      showToast('Role changed');
    },
  });

  function removeMember() {
    onClose();
    confirmRemoval(
      {
        path,
        title: `Remove ${isolateText(member.name)}?`,
        message:
          'They lose access at once, and their customers become unassigned. Their entries and cash in hand stay on record.',
        confirmLabel: 'Remove',
        icon: 'person-remove-outline',
        successMessage: 'Removed from the team',
      },
      saveProfileChange,
    );
  }

  return (
    <>
      <RoleField form={form} />
      {member.role === 'owner' && (
        <Notice
          tone="neutral"
          message="When someone stops being an owner, all open invites are withdrawn."
        />
      )}
      <SubmitButton form={form} title="Change role" disabled={!form.isDirty} />
      <Button variant="dangerTint" title="Remove from team" onPress={removeMember} />
    </>
  );
}

export function MemberSheet({ member, isOnlyOwner, onClose }) {
  return (
    <Sheet isOpen title={member.name} onClose={onClose}>
      <DetailRow label="Email" value={member.email} />
      <DetailRow label="Joined" value={formatDay(getBusinessDay(member.createdAt))} />
      {isOnlyOwner ? (
        <Notice message="A business must keep an owner. To change your own role, make another member an owner first." />
      ) : (
        <MemberActions member={member} onClose={onClose} />
      )}
    </Sheet>
  );
}
