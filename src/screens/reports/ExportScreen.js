import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { Notice } from '../../components/Notice.js';
import { RowList } from '../../components/RowList.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useToday } from '../../hooks/useToday.js';
import { DownloadButton } from './DownloadButton.js';

const LISTS = [
  { name: 'customers', title: 'Customers', subtitle: 'With balances', icon: 'people-outline' },
  { name: 'plans', title: 'Plans', subtitle: 'Open and closed', icon: 'document-text-outline' },
  { name: 'payments', title: 'Payments', subtitle: 'From the first day', icon: 'cash-outline' },
];

export function ExportScreen() {
  const today = useToday();
  return (
    <Screen title="Export your data" width="form">
      <Card title="Lists for Excel" bodyClassName="gap-1 pb-2">
        <RowList>
          {LISTS.map(({ name, ...rowProps }) => (
            <ListRow
              key={name}
              {...rowProps}
              action={
                <DownloadButton
                  name={name}
                  file={{ path: `/exports/${name}`, fileName: `${name}-${today}.csv` }}
                />
              }
            />
          ))}
        </RowList>
      </Card>
      <Card title="Everything in one file">
        <Text variant="caption">
          A ZIP file with all your records, agreements and photos. For a large shop it can take
          several minutes, so use Wi-Fi and keep Qistwar open.
        </Text>
        <Notice
          tone="warning"
          icon="lock-closed"
          message="It holds your customers' CNIC photos. Keep it where only you can open it."
        />
        <DownloadButton
          name="everything"
          title="Download everything"
          variant="primary"
          size="regular"
          file={{ path: '/exports/archive', fileName: `qistwar-${today}.zip` }}
        />
      </Card>
    </Screen>
  );
}
