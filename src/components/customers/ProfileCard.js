import { formatCnic } from '@qistwar/core/cnic.js';
import { formatRupees } from '@qistwar/core/money.js';
import { formatPhone } from '@qistwar/core/phone.js';
import { Card } from '../Card.js';
import { DetailRow } from '../DetailRow.js';
import { PhotoThumbnail } from '../PhotoThumbnail.js';
import { View } from '../View';

const MISSING_VALUE = 'Not recorded';

function listDetails(person) {
  const hasIncome = typeof person.monthlyIncome === 'number';
  return [
    { label: "Father's name", value: person.fatherName ?? MISSING_VALUE },
    { label: 'CNIC', value: formatCnic(person.cnic) || MISSING_VALUE },
    { label: 'Relation', value: person.relation },
    { label: 'Alternate phone', value: formatPhone(person.altPhone) },
    { label: 'Address', value: person.address ?? MISSING_VALUE },
    { label: 'Occupation', value: person.occupation },
    { label: 'Monthly income', value: hasIncome && formatRupees(person.monthlyIncome) },
  ].filter((detail) => detail.value);
}

/** A person's details. The server omits income and photos for roles that may not see them. */
export function ProfileCard({ person }) {
  const photos = [
    { label: 'CNIC front', url: person.cnicFrontUrl },
    { label: 'CNIC back', url: person.cnicBackUrl },
  ].filter((photo) => photo.url);

  return (
    <Card title="Profile">
      {listDetails(person).map((detail) => (
        <DetailRow key={detail.label} {...detail} />
      ))}
      {photos.length > 0 && (
        <View className="flex-row gap-3 pt-1">
          {photos.map((photo) => (
            <PhotoThumbnail key={photo.label} {...photo} className="shrink" />
          ))}
        </View>
      )}
    </Card>
  );
}
