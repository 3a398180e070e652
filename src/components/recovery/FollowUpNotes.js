import { formatRupees } from '@qistwar/core/money.js';
import { PROMISE_STATUS_LABELS } from '@qistwar/core/rounds/promises.js';
import { VISIT_OUTCOME_LABELS } from '@qistwar/core/rounds/visits.js';
import { joinDetails } from '../bidiText.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { View } from '../View';
import { formatRelativeDay, formatRelativeInstant } from './relativeDay.js';

export const PROMISE_TONES = { open: 'primary', kept: 'success', broken: 'danger' };

export function NoteLine({ icon, tone = 'neutral', children }) {
  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon name={icon} size={16} tone={tone} />
      </View>
      <Text variant="caption" tone={tone} className="flex-1">
        {children}
      </Text>
    </View>
  );
}

function describeVisit({ outcome, note, visitedAt }, today) {
  // A promise has a line of its own.
  if (outcome === 'promised') return note;
  const visitDay = formatRelativeInstant(visitedAt, today);
  return joinDetails([`${VISIT_OUTCOME_LABELS[outcome]} ${visitDay}`, note]);
}

/** An account's current promise, last visit and last reminder, one line each. */
export function FollowUpNotes({ followUp: { promise, lastVisit, lastRemindedAt }, today }) {
  const isPromiseCurrent =
    promise && (promise.remainingAmount > 0 || promise.promisedDate >= today);
  const visitText = lastVisit && describeVisit(lastVisit, today);
  return (
    <>
      {isPromiseCurrent && (
        <NoteLine icon="hand-right-outline" tone={PROMISE_TONES[promise.status]}>
          {PROMISE_STATUS_LABELS[promise.status]}: {formatRupees(promise.promisedAmount)} by{' '}
          {formatRelativeDay(promise.promisedDate, today)}
        </NoteLine>
      )}
      {visitText && <NoteLine icon="clipboard-outline">{visitText}</NoteLine>}
      {lastRemindedAt && (
        <NoteLine icon="checkmark-done">
          Reminded {formatRelativeInstant(lastRemindedAt, today)}
        </NoteLine>
      )}
    </>
  );
}
