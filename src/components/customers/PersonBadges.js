import { twMerge } from 'tailwind-merge';
import { Badge } from '../Badge.js';
import { UnsentBadge } from '../offline/UnsentBadge.js';
import { RiskBadge } from '../RiskBadge.js';
import { View } from '../View';

/** The risk band of a customer, and the marks that a customer or guarantor carries. */
export function PersonBadges({ person, className }) {
  const { riskBand, blacklisted, isIncomplete } = person;
  const isPending = person.isPending || person.pendingAmount > 0;
  if (!riskBand && !blacklisted && !isIncomplete) return null;
  return (
    <View className={twMerge('flex-row flex-wrap gap-1.5', className)}>
      {riskBand && <RiskBadge band={riskBand} />}
      {blacklisted && <Badge label="Blacklisted" tone="danger" icon="ban" />}
      {isIncomplete && <Badge label="Incomplete profile" />}
      {isPending && <UnsentBadge />}
    </View>
  );
}
