import { EmptyState } from '../EmptyState.js';
import { View } from '../View';

export function ScreenFailure({ title, message, onRetry }) {
  return (
    <View role="alert" className="flex-1 justify-center bg-page p-5">
      <EmptyState
        icon="alert-circle-outline"
        title={title}
        message={message}
        actionLabel="Retry"
        onAction={onRetry}
      />
    </View>
  );
}
