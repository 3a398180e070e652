import { countDaysBetween, formatDay, getBusinessDay } from '@qistwar/core/days.js';
import { formatCount } from '@qistwar/core/labels.js';
import { usePermission } from '../../hooks/usePermission.js';
import { useToday } from '../../hooks/useToday.js';
import { saveProfileChange } from '../../stores/saveProfileChange.js';
import { useSessionStore } from '../../stores/sessionStore.js';
import { Button } from '../Button.js';
import { Notice } from '../Notice.js';
import { showErrorToast, showToast } from '../showToast.js';

function withdrawDeletion() {
  return saveProfileChange({ method: 'delete', path: '/account/delete-request' }).then(
    () => showToast('Your business will not be deleted'),
    showErrorToast,
  );
}

/** The countdown to the business's deletion. Renders nothing unless an owner has asked for it. */
export function DeletionNotice() {
  const deleteAt = useSessionStore((session) => session.business?.deleteAt);
  const canWithdraw = usePermission('manageBusiness');
  const today = useToday();
  if (!deleteAt) return null;

  const deletionDay = getBusinessDay(deleteAt);
  const dayCount = countDaysBetween(today, deletionDay);
  return (
    <Notice
      tone="danger"
      icon="time"
      title={`This business will be deleted ${dayCount > 0 ? `in ${formatCount(dayCount, 'day')}` : 'today'}`}
      message={`On ${formatDay(deletionDay)} all its customers, plans, payments and photos are deleted for good.`}
    >
      {canWithdraw && (
        <Button
          variant="inverse"
          size="small"
          title="Keep my business"
          onPress={withdrawDeletion}
        />
      )}
    </Notice>
  );
}
