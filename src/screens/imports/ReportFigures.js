import { formatCount } from '@qistwar/core/labels.js';
import { formatAmount, formatRupees } from '@qistwar/core/money.js';
import { FigureCard } from '../../components/FigureCard.js';
import { FigureGrid } from '../../components/FigureGrid.js';
import { Notice } from '../../components/Notice.js';

export function ReportFigures({ report }) {
  const { accounts, customers, balance, alreadyImported, problemCount } = report;
  return (
    <>
      <FigureGrid wideColumnCount={2}>
        <FigureCard
          label="Accounts"
          value={formatAmount(accounts)}
          caption={formatCount(customers, 'customer')}
          tone="primary"
        />
        <FigureCard
          label="Total balance"
          value={formatRupees(balance)}
          caption={
            problemCount > 0
              ? `Without ${formatCount(problemCount, 'problem row')}`
              : 'Still to collect'
          }
          tone="primary"
        />
      </FigureGrid>
      {alreadyImported > 0 && (
        <Notice
          message={`Already in Qistwar, and not added again: ${formatCount(alreadyImported, 'account')}.`}
        />
      )}
    </>
  );
}
