import { formatPhone } from '@qistwar/core/phone.js';
import { Avatar } from '../Avatar.js';
import { IconButton } from '../IconButton.js';
import { Text } from '../Text.js';
import { View } from '../View';
import { PersonBadges } from './PersonBadges.js';

/** The top of a customer's or guarantor's page. The Edit button shows when `onEdit` is given. */
export function ProfileHeader({ person, onEdit }) {
  return (
    <>
      <View className="flex-row items-start gap-3">
        <Avatar name={person.name} size={56} tone={person.blacklisted ? 'danger' : 'primary'} />
        <View className="min-h-14 flex-1 justify-center">
          <Text role="heading" aria-level={2} variant="heading" selectable>
            {person.name}
          </Text>
          <Text variant="caption">{formatPhone(person.mobile)}</Text>
        </View>
        {onEdit && (
          <IconButton
            icon="create-outline"
            label="Edit profile"
            variant="secondary"
            onPress={onEdit}
          />
        )}
      </View>
      <PersonBadges person={person} />
    </>
  );
}
