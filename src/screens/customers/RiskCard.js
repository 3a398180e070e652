import { RISK_BAND_RANGES } from '@qistwar/core/risk.js';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { RISK_BAND_TONES } from '../../styles/tones.js';

const { low, medium, high } = RISK_BAND_RANGES;

function describePoints({ kind, points }) {
  if (kind === 'base') return { value: String(points) };
  return points > 0
    ? { value: `+${points}`, tone: 'danger' }
    : { value: `−${-points}`, tone: 'success' };
}

export function RiskCard({ customer: { riskScore, riskBand, riskFactors } }) {
  const tone = RISK_BAND_TONES[riskBand];
  return (
    <Card
      title="Risk score"
      action={
        <Text variant="title" tone={tone}>
          {riskScore}
          <Text variant="caption" className="font-normal leading-8">
            {' '}
            of {high.max}
          </Text>
        </Text>
      }
    >
      <ProgressBar label="Risk score" value={riskScore / high.max} tone={tone} />
      <View className="gap-2">
        {riskFactors?.map((factor) => (
          <DetailRow key={factor.kind} label={factor.label} {...describePoints(factor)} />
        ))}
      </View>
      <Text variant="small">
        Lower is safer: up to {low.max} is low, up to {medium.max} is medium, and the score stops at{' '}
        {high.max}.
      </Text>
    </Card>
  );
}
