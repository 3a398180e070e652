import { isolateText } from '../../../components/bidiText.js';
import { Button } from '../../../components/Button.js';
import { Notice } from '../../../components/Notice.js';
import { View } from '../../../components/View';
import { useQuery } from '../../../hooks/useQuery.js';
import { removePlanDraft } from '../../../stores/planDraftStore.js';

export function DraftNotice({ draft, onResume }) {
  const { customerId, productName } = draft.values;
  const { data: customer } = useQuery(`/customers/${customerId}`, undefined, {
    enabled: customerId !== '',
  });
  const buyerText = customer ? `It is for ${customer.name}. ` : '';
  return (
    <Notice
      icon="document-text"
      title={`Unfinished sale: ${isolateText(productName)}`}
      message={`${buyerText}Starting another sale replaces it.`}
    >
      <View className="flex-row gap-2">
        <Button
          size="small"
          variant="inverse"
          title="Discard"
          onPress={removePlanDraft}
          className="flex-1"
        />
        <Button size="small" title="Continue" onPress={onResume} className="flex-1" />
      </View>
    </Notice>
  );
}
