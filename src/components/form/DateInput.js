import { convertDateToDay, convertDayToDate, formatDay, isDay } from '@qistwar/core/days.js';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Keyboard } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable';
import { FieldFrame, getBoxClasses } from './FieldFrame.js';

/** A day, as `yyyy-MM-dd` text, chosen in Android's date picker. */
export function DateInput({
  label,
  value,
  onChange,
  minDay,
  maxDay,
  isOptional,
  hint,
  error,
  className,
}) {
  const hasDay = isDay(value);
  const text = hasDay ? formatDay(value) : 'Choose a date';

  function openPicker() {
    Keyboard.dismiss();
    DateTimePickerAndroid.open({
      mode: 'date',
      value: hasDay ? convertDayToDate(value) : new Date(),
      minimumDate: isDay(minDay) ? convertDayToDate(minDay) : undefined,
      maximumDate: isDay(maxDay) ? convertDayToDate(maxDay) : undefined,
      onValueChange: (_event, date) => onChange(convertDateToDay(date)),
    });
  }

  return (
    <FieldFrame {...{ label, isOptional, hint, error, className }}>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        onPress={openPicker}
        className={getBoxClasses({ hasError: Boolean(error) })}
      >
        <Text className={twMerge('flex-1', !hasDay && 'text-muted')}>{text}</Text>
        <Icon name="calendar-outline" />
      </Touchable>
    </FieldFrame>
  );
}
