import { formatDay } from '@qistwar/core/days.js';
import { useCallback, useEffect, useState } from 'react';
import { Badge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { showErrorToast, showToast } from '../../components/showToast.js';
import { Text } from '../../components/Text.js';
import { useServices } from '../../hooks/useServices.js';
import { SUBSCRIPTION_PLANS } from '../../services/subscriptions.js';

function SubscriptionCard({ planId, entitlement, onPurchase }) {
  const { name, description } = SUBSCRIPTION_PLANS[planId];
  const isCurrent = entitlement?.planId === planId;
  return (
    <Card
      title={name}
      isSelected={isCurrent}
      action={isCurrent && <Badge tone="success" label="Your plan" />}
    >
      <Text variant="caption">
        {isCurrent ? `Paid until ${formatDay(entitlement.paidUntil)}.` : description}
      </Text>
      {!isCurrent && (
        <Button title={`Choose ${name}`} onPress={() => onPurchase(planId).catch(showErrorToast)} />
      )}
    </Card>
  );
}

function PlanChoices({ provider }) {
  const [result, setResult] = useState({});
  const showEntitlement = useCallback((entitlement) => setResult({ data: { entitlement } }), []);
  const loadEntitlement = useCallback(
    () => provider.getEntitlement().then(showEntitlement, (error) => setResult({ error })),
    [provider, showEntitlement],
  );

  useEffect(() => {
    loadEntitlement();
  }, [loadEntitlement]);

  const purchasePlan = (planId) => provider.purchase(planId).then(showEntitlement);

  async function restorePurchase() {
    const entitlement = await provider.restore();
    showEntitlement(entitlement);
    if (entitlement) showToast('Purchase restored');
    else showToast('No earlier purchase was found.', { tone: 'warning' });
  }

  return (
    <QueryView query={{ ...result, refresh: loadEntitlement }} skeletonRowCount={2}>
      {({ entitlement }) => (
        <>
          {Object.keys(SUBSCRIPTION_PLANS).map((planId) => (
            <SubscriptionCard
              key={planId}
              planId={planId}
              entitlement={entitlement}
              onPurchase={purchasePlan}
            />
          ))}
          <Button
            variant="ghost"
            title="Restore an earlier purchase"
            onPress={() => restorePurchase().catch(showErrorToast)}
          />
        </>
      )}
    </QueryView>
  );
}

export function SubscriptionScreen() {
  const { subscriptions } = useServices();
  return (
    <Screen title="Subscription" width="form">
      {subscriptions ? (
        <PlanChoices provider={subscriptions} />
      ) : (
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title="Nothing to pay"
          message="Every feature is included."
        />
      )}
    </Screen>
  );
}
