import { Screen } from '../../components/Screen.js';
import { CustomerDetail } from './CustomerDetail.js';

export function CustomerDetailScreen({ navigation, route }) {
  return (
    <Screen title="Customer" scroll={false}>
      <CustomerDetail customerId={route.params.customerId} onDeleted={navigation.goBack} />
    </Screen>
  );
}
