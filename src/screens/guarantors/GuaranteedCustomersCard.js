import { formatRupees } from '@qistwar/core/money.js';
import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../components/Avatar.js';
import { joinDetails } from '../../components/bidiText.js';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { RowList } from '../../components/RowList.js';
import { Text } from '../../components/Text.js';

export function GuaranteedCustomersCard({ customers }) {
  const navigation = useNavigation();
  return (
    <Card title="Stands for">
      {customers.length === 0 ? (
        <Text variant="caption">
          Nobody yet. Choose them in a new sale, or link them from a customer’s page.
        </Text>
      ) : (
        <RowList className="-my-2">
          {customers.map(({ id, name, relation, atStake }) => (
            <ListRow
              key={id}
              left={<Avatar name={name} size={40} />}
              title={name}
              subtitle={joinDetails([
                atStake > 0 ? formatRupees(atStake) : 'Nothing at stake',
                relation,
              ])}
              onPress={() => navigation.navigate('CustomerDetail', { customerId: id })}
            />
          ))}
        </RowList>
      )}
    </Card>
  );
}
