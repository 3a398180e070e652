import { useState } from 'react';
import { usePermission } from '../../hooks/usePermission.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { Button } from '../Button.js';
import { Card } from '../Card.js';
import { DetailRow } from '../DetailRow.js';
import { AssignCustomerSheet } from './AssignCustomerSheet.js';
import { FollowUpNotes } from './FollowUpNotes.js';
import { LogVisitButton } from './LogVisitButton.js';

/** A customer's area, member, promise and last visit, for their page. */
export function CustomerRecoveryCard({ customer }) {
  const today = useToday();
  const { data: followUp } = useQuery(`/customers/${customer.id}/follow-up`);
  const { data: options } = useQuery('/round/filters');
  const canAssign = usePermission('assignCustomers') && Boolean(options) && !customer.isPending;
  const [isAssigning, setIsAssigning] = useState(false);

  return (
    <Card
      title="Recovery"
      action={
        canAssign && (
          <Button
            title="Assign"
            variant="ghost"
            size="small"
            className="-mr-3"
            onPress={() => setIsAssigning(true)}
          />
        )
      }
    >
      <DetailRow label="Area" value={customer.area ?? 'Not set'} />
      <DetailRow label="Assigned to" value={customer.assignedMemberName ?? 'Nobody'} />
      {followUp?.oldestUnpaid && (
        <>
          <FollowUpNotes followUp={followUp} today={today} />
          <LogVisitButton customer={followUp.customer} />
        </>
      )}
      {isAssigning && (
        <AssignCustomerSheet
          customer={customer}
          {...options}
          onClose={() => setIsAssigning(false)}
        />
      )}
    </Card>
  );
}
