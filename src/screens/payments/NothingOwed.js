import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components/EmptyState.js';

export function NothingOwed(stateProps) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="checkmark-done-outline"
      tone="neutral"
      title="Nothing to pay"
      actionLabel="Find another customer"
      onAction={() => navigation.replaceParams({})}
      {...stateProps}
    />
  );
}
