import { isPlanActionAllowed } from '@qistwar/core/planLifecycle.js';
import { useState } from 'react';
import { Card } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { RowList } from '../../../components/RowList.js';
import { usePermission } from '../../../hooks/usePermission.js';
import { CancelPlanSheet } from './CancelPlanSheet.js';
import { ClosePlanSheet } from './ClosePlanSheet.js';
import { ReopenDialog, SetActiveDialog } from './StatusChangeDialog.js';

const ACTIONS = [
  {
    name: 'setActive',
    Confirmation: SetActiveDialog,
    row: { icon: 'play-outline', title: 'Set active', subtitle: 'Lift the default' },
  },
  {
    name: 'reopen',
    Confirmation: ReopenDialog,
    row: { icon: 'lock-open-outline', title: 'Reopen plan', subtitle: 'Take payments again' },
  },
  {
    name: 'close',
    Confirmation: ClosePlanSheet,
    row: {
      icon: 'lock-closed-outline',
      title: 'Close plan',
      subtitle: 'Settle, write off or repossess',
    },
  },
  {
    name: 'cancel',
    Confirmation: CancelPlanSheet,
    row: {
      icon: 'close-circle-outline',
      tone: 'danger',
      title: 'Cancel sale',
      subtitle: 'With or without a refund',
    },
  },
];

export function PlanActionsCard({ plan }) {
  // An action's effect is computed from the plan's whole history, which the offline book lacks.
  const canManagePlan = usePermission('managePlans') && !plan.isFromBook;
  const [openAction, setOpenAction] = useState(null);
  const actions = canManagePlan
    ? ACTIONS.filter(({ name }) => isPlanActionAllowed(plan, name))
    : [];

  return (
    <>
      {actions.length > 0 && (
        <Card title="Manage">
          <RowList className="-my-2">
            {actions.map((action) => (
              <ListRow key={action.name} {...action.row} onPress={() => setOpenAction(action)} />
            ))}
          </RowList>
        </Card>
      )}
      {openAction && <openAction.Confirmation plan={plan} onClose={() => setOpenAction(null)} />}
    </>
  );
}
