import { formatPhone } from '@qistwar/core/phone.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Avatar } from '../../components/Avatar.js';
import { joinDetails } from '../../components/bidiText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { ListRow } from '../../components/ListRow.js';
import { RowList } from '../../components/RowList.js';
import { Text } from '../../components/Text.js';
import { usePermission } from '../../hooks/usePermission.js';
import { confirmUnlinkGuarantor } from './customerConfirmations.js';
import { LinkGuarantorSheet } from './LinkGuarantorSheet.js';

export function CustomerGuarantorsCard({ customer }) {
  const navigation = useNavigation();
  const canEdit = usePermission('editAccounts');
  const [isLinking, setIsLinking] = useState(false);

  return (
    <Card
      title="Guarantors"
      action={
        canEdit && (
          <Button
            variant="ghost"
            size="small"
            icon="add"
            title="Add"
            aria-label="Add guarantor"
            className="-mr-3"
            onPress={() => setIsLinking(true)}
          />
        )
      }
    >
      {customer.guarantors.length === 0 ? (
        <Text variant="caption">No guarantor yet. Adding one lowers the risk score.</Text>
      ) : (
        <RowList className="-my-2">
          {customer.guarantors.map((guarantor) => (
            <ListRow
              key={guarantor.id}
              left={
                <Avatar
                  name={guarantor.name}
                  tone={guarantor.blacklisted ? 'danger' : 'primary'}
                  size={40}
                />
              }
              title={guarantor.name}
              subtitle={joinDetails([
                formatPhone(guarantor.mobile),
                guarantor.relation,
                guarantor.blacklisted && 'Blacklisted',
              ])}
              onPress={() => navigation.navigate('GuarantorDetail', { guarantorId: guarantor.id })}
              action={
                canEdit &&
                !guarantor.isOnPlan &&
                !customer.isFromBook && (
                  <IconButton
                    icon="unlink-outline"
                    label={`Unlink ${guarantor.name}`}
                    onPress={() => confirmUnlinkGuarantor(customer, guarantor)}
                  />
                )
              }
            />
          ))}
        </RowList>
      )}
      {isLinking && <LinkGuarantorSheet customer={customer} onClose={() => setIsLinking(false)} />}
    </Card>
  );
}
