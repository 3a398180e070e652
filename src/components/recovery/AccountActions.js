import { buildReminder } from '@qistwar/core/messages/reminders.js';
import { useNavigation } from '@react-navigation/native';
import { useHasNarrowPanes } from '../../hooks/useHasNarrowPanes.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { Button } from '../Button.js';
import { ContactButtons } from './ContactButtons.js';
import { LogVisitButton } from './LogVisitButton.js';

/** The footer of an AccountCard. The reminder names `installment`, and `amount` goes to its plan. */
export function AccountActions({ customer, installment, amount, today, isInPanel = false }) {
  const navigation = useNavigation();
  const hasNarrowPanes = useHasNarrowPanes();
  const isCompact = useIsCompact() || hasNarrowPanes || isInPanel;
  return (
    <>
      <ContactButtons
        person={customer}
        message={buildReminder(installment, today)}
        isCompact={isCompact}
      />
      <LogVisitButton customer={customer} size="small" isCompact={isCompact} />
      <Button
        title="Record payment"
        size="small"
        className={isCompact ? 'flex-1 px-1' : 'ml-auto'}
        onPress={() => navigation.navigate('RecordPayment', { planId: installment.planId, amount })}
      />
    </>
  );
}
