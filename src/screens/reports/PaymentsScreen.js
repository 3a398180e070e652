import { formatCount, PAYMENT_METHOD_LABELS } from '@qistwar/core/labels.js';
import { formatRange, resolveRange } from '@qistwar/core/reports/ranges.js';
import { isolateText } from '../../components/bidiText.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { buildOptions } from '../../components/form/buildOptions.js';
import { Money } from '../../components/Money.js';
import { PagedList } from '../../components/PagedList.js';
import { PillFilter } from '../../components/PillFilter.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { usePermission } from '../../hooks/usePermission.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { DownloadButton } from './DownloadButton.js';
import { PaymentCard } from './PaymentCard.js';
import { RangeButton } from './RangeButton.js';

const METHOD_OPTIONS = [{ value: undefined, label: 'All' }, ...buildOptions(PAYMENT_METHOD_LABELS)];

function PaymentTotal({ filters }) {
  const canExport = usePermission('manageBusiness');
  const collectorText = usePermission('viewAllReports') ? '' : ' that you took';
  const { data } = useQuery('/reports/collections', filters);
  if (!data) return null;
  const fileName = `payments-${filters.from}-to-${filters.to}.csv`;
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Money role="heading" aria-level={2} amount={data.total} variant="title" />
        <Text variant="caption">{formatCount(data.count, 'payment') + collectorText}</Text>
      </View>
      {canExport && (
        <DownloadButton
          name="these payments"
          file={{ path: '/exports/payments', params: filters, fileName }}
        />
      )}
    </View>
  );
}

export function PaymentsScreen({ navigation, route: { params = {} } }) {
  const { memberId, method } = params;
  const range = resolveRange(params, useToday());
  const filters = { from: range.from, to: range.to, memberId, method };
  const query = usePagedQuery('/payments', filters);
  const memberText = `Taken by ${isolateText(query.items[0]?.receivedByName ?? 'one team member')}`;

  const header = (
    <>
      <PaymentTotal filters={filters} />
      {memberId ? (
        <Button
          variant="tint"
          size="small"
          icon="close"
          title={memberText}
          aria-label={`Clear the filter: ${memberText}`}
          onPress={() => navigation.setParams({ memberId: undefined })}
        />
      ) : null}
    </>
  );

  return (
    <Screen
      title="Payments"
      subtitle={formatRange(range)}
      scroll={false}
      right={<RangeButton range={range} onChange={navigation.setParams} />}
      toolbar={
        <PillFilter
          label="Payment method"
          options={METHOD_OPTIONS}
          value={method}
          onChange={(value) => navigation.setParams({ method: value })}
        />
      }
    >
      <PagedList
        query={query}
        resetKey={JSON.stringify(filters)}
        header={header}
        empty={
          <EmptyState
            icon="cash-outline"
            title="No payments"
            message="Choose other dates, or record a payment."
            actionLabel="Record payment"
            onAction={() => navigation.navigate('RecordPayment')}
          />
        }
        renderItem={(payment) => <PaymentCard payment={payment} />}
      />
    </Screen>
  );
}
