import { formatDay } from '@qistwar/core/days.js';
import { formatRange, resolveRange } from '@qistwar/core/reports/ranges.js';
import { AfterFirstPaint } from '../../components/AfterFirstPaint.js';
import { Notice } from '../../components/Notice.js';
import { PaintNearViewport } from '../../components/PaintNearViewport';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { usePermission } from '../../hooks/usePermission.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { BalanceBreakdowns } from './BalanceBreakdowns.js';
import { BalanceFigures } from './BalanceFigures.js';
import { CardRow } from './CardRow.js';
import { CollectionBreakdowns } from './CollectionBreakdowns.js';
import { CollectionsChart } from './CollectionsChart.js';
import { DueCard } from './DueCard.js';
import { ExportButton } from './ExportButton.js';
import { ForgivenCard } from './ForgivenCard.js';
import { RangeButton } from './RangeButton.js';
import { RangeFigures } from './RangeFigures.js';
import { RangePresets } from './RangePresets.js';

function BusinessSections({ report }) {
  return (
    <>
      <PaintNearViewport estimatedHeight={450}>
        <CardRow>
          <DueCard report={report} />
          <ForgivenCard report={report} />
        </CardRow>
      </PaintNearViewport>
      <View className="pt-4">
        <Text role="heading" aria-level={2} variant="heading">
          What you are owed
        </Text>
        <Text variant="caption">As of {formatDay(report.today)}</Text>
      </View>
      <PaintNearViewport estimatedHeight={230}>
        <BalanceFigures report={report} />
      </PaintNearViewport>
      <BalanceBreakdowns report={report} />
    </>
  );
}

function Report({ report }) {
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <Notice
          tone="warning"
          icon="time-outline"
          message="These figures are from when you were last online. Payments not sent yet are not in them."
        />
      )}
      <RangeFigures report={report} />
      <CollectionsChart report={report} />
      <AfterFirstPaint>
        <PaintNearViewport estimatedHeight={700}>
          <CollectionBreakdowns report={report} />
        </PaintNearViewport>
        {report.scope === 'business' && <BusinessSections report={report} />}
      </AfterFirstPaint>
    </>
  );
}

export function ReportsScreen({ navigation, route: { params = {} } }) {
  const canExport = usePermission('manageBusiness');
  const range = resolveRange(params, useToday());
  const query = useQuery('/reports', { from: range.from, to: range.to });

  return (
    <Screen
      variant="tab"
      title="Reports"
      subtitle={formatRange(range)}
      width="wide"
      right={
        <>
          <RangeButton range={range} onChange={navigation.setParams} />
          {canExport && <ExportButton range={range} />}
        </>
      }
      toolbar={<RangePresets range={range} onChange={navigation.setParams} />}
      onRefresh={query.refresh}
      isRefreshing={query.isRefreshing}
    >
      <QueryView query={query} hasFigures>
        {(report) => <Report report={report} />}
      </QueryView>
    </Screen>
  );
}
