import { Icon } from '../components/Icon.js';
import { colors } from '../styles/theme.js';

/** An outline icon that fills when its tab is selected. */
export function TabIcon({ name, size, isSelected }) {
  return (
    <Icon
      name={isSelected ? name : `${name}-outline`}
      size={size}
      color={isSelected ? colors.primary.DEFAULT : colors.muted.DEFAULT}
    />
  );
}
