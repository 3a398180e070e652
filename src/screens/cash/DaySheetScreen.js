import { listSheetTotals } from '@qistwar/core/cash/daySheet.js';
import { formatRupees } from '@qistwar/core/money.js';
import { AfterFirstPaint } from '../../components/AfterFirstPaint.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { FigureCard } from '../../components/FigureCard.js';
import { FigureGrid } from '../../components/FigureGrid.js';
import { Notice } from '../../components/Notice.js';
import { PaintNearViewport } from '../../components/PaintNearViewport';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { useDeferredItems } from '../../hooks/useDeferredItems.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { DayStepper, useSelectedDay } from './DayStepper.js';
import { MemberDayCard } from './MemberDayCard.js';
import { PendingHandovers } from './PendingHandovers.js';
import { UnverifiedEntriesCard } from './UnverifiedEntriesCard.js';

function MemberDayCards({ members, date }) {
  // The totals and one member's card fill the screen.
  const shownMembers = useDeferredItems(members, 1);
  return shownMembers.map((member) => (
    <PaintNearViewport key={member.memberId} estimatedHeight={290}>
      <MemberDayCard member={member} date={date} />
    </PaintNearViewport>
  ));
}

export function DaySheetScreen({ navigation }) {
  const date = useSelectedDay();
  const isToday = useToday() === date;
  const query = useQuery('/day-sheet', { date });

  return (
    <Screen
      title="Day sheet"
      right={
        <Button
          size="small"
          variant="secondary"
          icon="print-outline"
          title="Print"
          onPress={() => navigation.navigate('DaySheetPrint', { date })}
        />
      }
      onRefresh={query.refresh}
      isRefreshing={query.isRefreshing}
    >
      <DayStepper />
      <QueryView query={query} hasFigures>
        {({ members, isTruncated }) => (
          <>
            <FigureGrid wideColumnCount={2}>
              {listSheetTotals(members).map(({ label, amount, isTotal }) => (
                <FigureCard
                  key={label}
                  label={label}
                  value={formatRupees(amount)}
                  tone={isTotal ? 'warning' : 'primary'}
                />
              ))}
            </FigureGrid>
            {isTruncated && (
              <Notice message="The totals are complete, but not every line to check is shown. Open a member to see all their entries." />
            )}
            {isToday && <PendingHandovers />}
            {members.length === 0 && (
              <EmptyState
                icon="reader-outline"
                title="No money taken on this day"
                message="Each member's payments, advances and hand-overs are listed here."
              />
            )}
            <MemberDayCards key={date} members={members} date={date} />
            <AfterFirstPaint>
              <UnverifiedEntriesCard />
            </AfterFirstPaint>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
