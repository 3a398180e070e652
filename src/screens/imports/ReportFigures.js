import { formatCount } from '@qistwar/core/labels.js';
import { formatAmount, formatRupees } from '@qistwar/core/money.js';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Notice } from '../../components/Notice.js';

export function ReportFigures({ report }) {
  const { accounts, customers, balance, alreadyImported, problemCount } = report;
  return (
    <>
      <Card>
        <DetailRow label="Accounts" value={formatAmount(accounts)} />
        <DetailRow label="Customers" value={formatAmount(customers)} />
        {problemCount > 0 && (
          <DetailRow label="Rows left out" value={formatAmount(problemCount)} tone="danger" />
        )}
        <DetailRow isTotal label="Total balance" value={formatRupees(balance)} />
      </Card>
      {alreadyImported > 0 && (
        <Notice
          message={`Already in Qistwar, and not added again: ${formatCount(alreadyImported, 'account')}.`}
        />
      )}
    </>
  );
}
