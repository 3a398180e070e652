import { addDays, isDay } from '@qistwar/core/days.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { DateInput } from '../../components/form/DateInput';
import { IconButton } from '../../components/IconButton.js';
import { View } from '../../components/View';
import { useToday } from '../../hooks/useToday.js';

/** The day in the route's `date` parameter, or today. */
export function useSelectedDay() {
  const today = useToday();
  const date = useRoute().params?.date;
  return isDay(date) && date <= today ? date : today;
}

/** Changes the route's `date` parameter. */
export function DayStepper() {
  const navigation = useNavigation();
  const today = useToday();
  const day = useSelectedDay();
  const [partialText, setPartialText] = useState(null);

  function changeDay(value) {
    setPartialText(isDay(value) ? null : value);
    if (isDay(value)) navigation.setParams({ date: value });
  }

  return (
    <View className="max-w-sm flex-row items-end gap-2">
      <DateInput
        label="Day"
        className="flex-1"
        value={partialText ?? day}
        maxDay={today}
        onChange={changeDay}
      />
      <IconButton
        variant="secondary"
        icon="chevron-back"
        label="Previous day"
        className="h-12 w-12"
        onPress={() => changeDay(addDays(day, -1))}
      />
      <IconButton
        variant="secondary"
        icon="chevron-forward"
        label="Next day"
        className="h-12 w-12"
        disabled={day >= today}
        onPress={() => changeDay(addDays(day, 1))}
      />
    </View>
  );
}
