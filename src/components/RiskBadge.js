import { RISK_BAND_LABELS } from '@qistwar/core/labels.js';
import { RISK_BAND_TONES } from '../styles/tones.js';
import { Badge } from './Badge.js';

export function RiskBadge({ band, score, className }) {
  const bandLabel = RISK_BAND_LABELS[band];
  const label = score === undefined ? bandLabel : `${bandLabel} · ${score}`;
  return <Badge label={label} tone={RISK_BAND_TONES[band]} className={className} />;
}
