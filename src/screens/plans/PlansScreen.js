import { formatDay } from '@qistwar/core/days.js';
import { CATEGORY_LABELS, CLOSURE_KIND_LABELS, PLAN_STATUS_LABELS } from '@qistwar/core/labels.js';
import { formatRupees } from '@qistwar/core/money.js';
import pick from 'lodash/pick.js';
import { useRef } from 'react';
import { AddButton } from '../../components/AddButton.js';
import { joinDetails } from '../../components/bidiText.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { buildOptions } from '../../components/form/buildOptions.js';
import { PagedList } from '../../components/PagedList.js';
import { PillFilter } from '../../components/PillFilter.js';
import { Screen } from '../../components/Screen.js';
import { SplitView } from '../../components/SplitView.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { usePermission } from '../../hooks/usePermission.js';
import { PlanDetail } from './detail/PlanDetail.js';
import { PlanCard } from './PlanCard.js';

const STATUS_OPTIONS = [{ value: undefined, label: 'All' }, ...buildOptions(PLAN_STATUS_LABELS)];
const FILTER_NAMES = [
  'status',
  'customerId',
  'category',
  'open',
  'cancelled',
  'hasAdvance',
  'memberId',
  'from',
  'to',
  'closureKind',
  'closedFrom',
  'closedTo',
];

/** Describes the filters that a link to this screen can set, other than the status. */
function describeLinkFilters(filters) {
  const { customerId, category, open, from, to, closureKind, closedFrom, closedTo } = filters;
  return joinDetails([
    customerId && 'One customer',
    CATEGORY_LABELS[category],
    open === true && 'With a balance',
    open === false && 'Nothing owed',
    filters.cancelled === false && 'Not cancelled',
    filters.hasAdvance && 'With an advance',
    filters.memberId && 'Your sales',
    from && `Sold from ${formatDay(from)}`,
    to && `Sold up to ${formatDay(to)}`,
    CLOSURE_KIND_LABELS[closureKind],
    closedFrom && `From ${formatDay(closedFrom)}`,
    closedTo && `Up to ${formatDay(closedTo)}`,
  ]);
}

/** Returns what `plan` adds to the report figure that `filters` come from, unless its card shows it. */
function describeContribution(plan, { cancelled, hasAdvance, closureKind }) {
  if (hasAdvance) return `${formatRupees(plan.advance)} advance`;
  if (cancelled === false) return `${formatRupees(plan.totalPayable)} total`;
  if (closureKind === 'cancelled') return `${formatRupees(plan.refund)} refunded`;
  return undefined;
}

export function PlansScreen({ navigation, route }) {
  const isWide = useIsWide();
  const canSell = usePermission('editAccounts');
  const splitViewRef = useRef(null);
  const filters = pick(route.params, FILTER_NAMES);
  const query = usePagedQuery('/plans', filters);
  const linkFilterText = describeLinkFilters(filters);
  const isFiltered = Boolean(filters.status || linkFilterText);
  const selectedId = isWide ? route.params?.planId : undefined;
  const startSale = () => navigation.navigate('NewPlan');

  function openPlan(planId) {
    if (isWide) {
      navigation.setParams({ planId });
      splitViewRef.current.focusSecondary();
    } else {
      navigation.navigate('PlanDetail', { planId });
    }
  }

  const clearFilterButton = linkFilterText !== '' && (
    <Button
      variant="tint"
      size="small"
      icon="close"
      title={linkFilterText}
      aria-label={`Clear the filter: ${linkFilterText}`}
      onPress={() => navigation.replaceParams({ status: filters.status })}
    />
  );
  const emptyState = (
    <EmptyState
      icon="document-text-outline"
      title={isFiltered ? 'No plans match' : 'No plans yet'}
      message={isFiltered ? 'Try another filter.' : 'Each sale on installments is listed here.'}
      actionLabel={canSell && 'New sale'}
      onAction={startSale}
    />
  );
  const detailPane = selectedId ? (
    <PlanDetail key={selectedId} planId={selectedId} variant="pane" />
  ) : (
    query.items.length > 0 && (
      <EmptyState
        icon="document-text-outline"
        tone="neutral"
        title="Choose a plan"
        message="Its schedule and payments show here."
      />
    )
  );

  return (
    <Screen
      title="Plans"
      width="full"
      scroll={false}
      right={canSell && <AddButton label="New sale" onPress={startSale} />}
      toolbar={
        <PillFilter
          label="Status"
          options={STATUS_OPTIONS}
          value={filters.status}
          onChange={(status) => navigation.setParams({ status })}
        />
      }
    >
      <SplitView
        ref={splitViewRef}
        fixed="primary"
        primary={
          <PagedList
            query={query}
            resetKey={JSON.stringify(filters)}
            header={clearFilterButton}
            empty={emptyState}
            renderItem={(plan) => (
              <PlanCard
                plan={plan}
                amountText={describeContribution(plan, filters)}
                isSelected={plan.id === selectedId}
                onPress={() => openPlan(plan.id)}
              />
            )}
          />
        }
        secondary={detailPane}
      />
    </Screen>
  );
}
