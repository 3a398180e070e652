import { buildSeries, chooseChartUnits, getChartRange } from '@qistwar/core/reports/series.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card } from '../../components/Card.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { BarChart } from './BarChart.js';
import { buildBarLabels } from './barLabels.js';

const UNIT_LABELS = { day: 'Daily', week: 'Weekly', month: 'Monthly', year: 'Yearly' };

export function CollectionsChart({ report }) {
  const navigation = useNavigation();
  const [chosenUnit, setChosenUnit] = useState(null);
  const range = getChartRange(report);
  const { units, defaultUnit } = chooseChartUnits(range);
  const unit = units.includes(chosenUnit) ? chosenUnit : defaultUnit;
  const bars = buildSeries(report.collections.byDay, range, unit).map(({ amount, ...period }) => ({
    ...buildBarLabels(period, unit),
    amount,
    onPress: () => navigation.navigate('Payments', period),
  }));

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <Text role="heading" aria-level={2} variant="strong">
          Collections
        </Text>
        <SegmentedControl
          label="Group collections"
          options={units.map((value) => ({ value, label: UNIT_LABELS[value] }))}
          value={unit}
          onChange={setChosenUnit}
          className="w-44"
        />
      </View>
      {report.collections.total === 0 && <Text variant="caption">No payments on these days.</Text>}
      <BarChart bars={bars} startsAtEnd />
    </Card>
  );
}
