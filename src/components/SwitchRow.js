import { Switch } from 'react-native';
import { colors } from '../styles/theme.js';
import { ListRow } from './ListRow.js';

const TRACK_COLORS = { false: colors.muted.DEFAULT, true: colors.primary.DEFAULT };

export function SwitchRow({ title, value, onChange, disabled, ...rowProps }) {
  return (
    <ListRow
      title={title}
      right={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={12}
          trackColor={TRACK_COLORS}
          thumbColor={colors.white}
          activeThumbColor={colors.white}
        />
      }
      {...rowProps}
    />
  );
}
