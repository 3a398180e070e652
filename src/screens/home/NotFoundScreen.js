import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';

/** Shown for an unknown URL, and for one that the member's role may not open. */
export function NotFoundScreen({ navigation }) {
  return (
    <Screen title="Page not found">
      <EmptyState
        icon="compass-outline"
        title="There is nothing here"
        message="The link may be wrong, or the page may not be open to your role."
        actionLabel="Go to Home"
        onAction={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
    </Screen>
  );
}
