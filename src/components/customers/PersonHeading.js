import { formatCnic } from '@qistwar/core/cnic.js';
import { formatPhone } from '@qistwar/core/phone.js';
import { Avatar } from '../Avatar.js';
import { Text } from '../Text.js';
import { View } from '../View';

/** A person in a list: avatar, name, mobile and CNIC, with `children` beneath them. */
export function PersonHeading({ person, children }) {
  const numbers = [formatPhone(person.mobile), formatCnic(person.cnic)].filter(Boolean);
  return (
    <View className="flex-row gap-3">
      <Avatar name={person.name} tone={person.blacklisted ? 'danger' : 'primary'} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" numberOfLines={2}>
          {person.name}
        </Text>
        {/* Separate Text elements, so that a line never breaks at a dash inside a number. */}
        <View className="flex-row flex-wrap gap-x-2.5">
          {numbers.map((number) => (
            <Text key={number} variant="small">
              {number}
            </Text>
          ))}
        </View>
        {children}
      </View>
    </View>
  );
}
