import { listSheetTotals } from '@qistwar/core/cash/daySheet.js';
import { formatRupees } from '@qistwar/core/money.js';
import { AfterFirstPaint } from '../../components/AfterFirstPaint.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { FigureCard } from '../../components/FigureCard.js';
import { FigureGrid } from '../../components/FigureGrid.js';
import { Notice } from '../../components/Notice.js';
import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { useDeferredItems } from '../../hooks/useDeferredItems.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { DayStepper, useSelectedDay } from './DayStepper.js';
import { MemberDayCard } from './MemberDayCard.js';
import { PendingHandovers } from './PendingHandovers.js';
import { UnverifiedEntriesCard } from './UnverifiedEntriesCard.js';

function DaySummary({ sheet: { members, isTruncated }, isToday }) {
  return (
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
    </>
  );
}

export function DaySheetScreen({ navigation }) {
  const date = useSelectedDay();
  const isToday = useToday() === date;
  const query = useQuery('/day-sheet', { date });
  const sheet = query.data;
  // The totals and one member's card fill the screen.
  const members = useDeferredItems(sheet?.members ?? [], 1);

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
      scroll={false}
    >
      <PagedList
        query={{ ...query, items: members }}
        keyExtractor={(member) => member.memberId}
        header={
          <>
            <DayStepper />
            {sheet && <DaySummary sheet={sheet} isToday={isToday} />}
          </>
        }
        footer={
          sheet && (
            <AfterFirstPaint>
              <UnverifiedEntriesCard />
            </AfterFirstPaint>
          )
        }
        empty={
          <EmptyState
            icon="reader-outline"
            title="No money taken on this day"
            message="Each member's payments, advances and hand-overs are listed here."
          />
        }
        renderItem={(member) => <MemberDayCard member={member} date={date} />}
      />
    </Screen>
  );
}
