import { formatDay, isDay, parseDay } from '@qistwar/core/days.js';
import { useRef, useState } from 'react';
import { IconButton } from '../IconButton.js';
import { View } from '../View';
import { TextBox } from './TextBox.js';
import { formatTypedDay } from './typedText.js';

const HIDDEN_PICKER_STYLE = { position: 'absolute', inset: 0, width: '100%', visibility: 'hidden' };

/**
 * A day typed as dd/MM/yyyy. `onChange` receives `yyyy-MM-dd`, or the typed text while it is not a
 * day. A date input shows the browser's locale format, so a hidden one only supplies the calendar.
 */
export function DateInput({ value, onChange, minDay, maxDay, ...boxProps }) {
  const pickerRef = useRef(null);
  const [draftText, setDraftText] = useState(null);

  function handleChangeText(text) {
    setDraftText(text);
    onChange(parseDay(text) ?? text);
  }

  return (
    <TextBox
      value={draftText ?? (isDay(value) ? formatDay(value) : value)}
      onChangeText={handleChangeText}
      onBlur={() => setDraftText(null)}
      formatText={formatTypedDay}
      placeholder="dd/mm/yyyy"
      inputMode="numeric"
      autoComplete="off"
      accessory={
        <View className="relative -ml-2.5">
          <input
            ref={pickerRef}
            type="date"
            value={isDay(value) ? value : ''}
            min={minDay}
            max={maxDay}
            onChange={(event) => onChange(event.target.value)}
            style={HIDDEN_PICKER_STYLE}
          />
          <IconButton
            icon="calendar-outline"
            label="Open picker"
            onPress={() => pickerRef.current.showPicker()}
          />
        </View>
      }
      {...boxProps}
    />
  );
}
