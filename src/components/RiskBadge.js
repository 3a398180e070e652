import { RISK_BAND_LABELS } from '@qistwar/core/labels.js';
import { RISK_BAND_TONES } from '../styles/tones.js';
import { Badge } from './Badge.js';

export function RiskBadge({ band, className }) {
  return (
    <Badge label={RISK_BAND_LABELS[band]} tone={RISK_BAND_TONES[band]} className={className} />
  );
}
