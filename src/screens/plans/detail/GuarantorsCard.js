import { formatPhone } from '@qistwar/core/phone.js';
import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../../components/Avatar.js';
import { joinDetails } from '../../../components/bidiText.js';
import { Card } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { CallButton } from '../../../components/recovery/CallButton.js';
import { RowList } from '../../../components/RowList.js';

function GuarantorRow({ guarantor }) {
  const navigation = useNavigation();
  const { id, name, mobile, relation, blacklisted } = guarantor;
  const detailLines = [joinDetails([relation, blacklisted && 'Blacklisted']), formatPhone(mobile)];
  return (
    <ListRow
      title={name}
      subtitle={detailLines.filter(Boolean).join('\n')}
      left={<Avatar name={name} size={40} tone={blacklisted ? 'danger' : 'primary'} />}
      action={mobile && <CallButton mobile={mobile} name={name} isCompact />}
      onPress={() => navigation.navigate('GuarantorDetail', { guarantorId: id })}
    />
  );
}

export function GuarantorsCard({ guarantors }) {
  if (guarantors.length === 0) return null;
  return (
    <Card title="Guarantors">
      <RowList className="-my-2">
        {guarantors.map((guarantor) => (
          <GuarantorRow key={guarantor.id} guarantor={guarantor} />
        ))}
      </RowList>
    </Card>
  );
}
