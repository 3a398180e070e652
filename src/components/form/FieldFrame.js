import { twMerge } from 'tailwind-merge';
import { Text } from '../Text.js';
import { View } from '../View';

/** The classes of the 48-point box that holds an input. */
export function getBoxClasses({ hasError, isFocused = false }) {
  return twMerge(
    'min-h-12 flex-row items-center gap-2.5 rounded-xl border border-outline bg-card px-3.5',
    isFocused && 'border-primary',
    hasError && 'border-danger',
  );
}

/** A control with its label above, and below it the error or else the hint. */
export function FieldFrame({ label, isOptional, hint, error, messageId, className, children }) {
  return (
    <View className={twMerge('gap-1.5', className)}>
      {label ? (
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="label" className="shrink">
            {label}
          </Text>
          {isOptional && <Text variant="small">Optional</Text>}
        </View>
      ) : null}
      {children}
      {error ? (
        <Text id={messageId} role="alert" aria-live="polite" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text id={messageId} variant="small">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
