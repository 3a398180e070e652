import { useContext, useEffect, useId, useImperativeHandle, useRef, useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { colors } from '../../styles/theme.js';
import { Icon } from '../Icon.js';
import { IsPresentedContext } from '../IsPresentedContext.js';
import { MAX_FONT_SCALE, Text } from '../Text.js';
import { View } from '../View';
import { FieldFrame, getBoxClasses } from './FieldFrame.js';
import { preserveCaret } from './preserveCaret';

const IS_WEB = Platform.OS === 'web';

const keepText = (text) => text;

function useInputRef(forwardedRef, autoFocus) {
  const inputRef = useRef(null);
  const isPresented = useContext(IsPresentedContext);
  useImperativeHandle(forwardedRef, () => inputRef.current);
  useEffect(() => {
    if (autoFocus && isPresented) inputRef.current.focus();
  }, [autoFocus, isPresented]);
  return inputRef;
}

/** A labelled text input. `formatText(text, previousText)` reformats the text on each change. */
export function TextBox({
  ref,
  autoFocus,
  selectTextOnFocus = false,
  label,
  isOptional,
  hint,
  error,
  icon,
  prefix,
  suffix,
  accessory,
  isLarge = false,
  value,
  onChangeText,
  formatText = keepText,
  onFocus,
  onBlur,
  className,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useInputRef(ref, autoFocus);
  const messageId = useId();
  const text = formatText(String(value ?? ''));
  const hasError = Boolean(error);
  const ringColor = hasError ? colors.danger.DEFAULT : colors.primary.DEFAULT;

  return (
    <FieldFrame {...{ label, isOptional, hint, error, messageId, className }}>
      <View
        className={twMerge(
          getBoxClasses({ hasError, isFocused }),
          accessory && 'pr-0.5',
          inputProps.editable === false && 'bg-page',
        )}
        style={{ outlineWidth: isFocused ? 1 : 0, outlineStyle: 'solid', outlineColor: ringColor }}
      >
        {icon && <Icon name={icon} color={colors.muted.DEFAULT} />}
        {prefix ? (
          <Text tone="neutral" className="font-medium">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={hasError}
          aria-describedby={error || hint ? messageId : undefined}
          value={text}
          onChange={(event) =>
            preserveCaret(event.target, formatText(event.nativeEvent.text, text))
          }
          onChangeText={(typedText) => onChangeText(formatText(typedText, text))}
          // react-native-web selects in a timer. Keys typed before it fires would be overwritten.
          selectTextOnFocus={selectTextOnFocus && !IS_WEB}
          onFocus={(event) => {
            if (selectTextOnFocus && IS_WEB) event.target.select();
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted.DEFAULT}
          cursorColor={colors.primary.DEFAULT}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={twMerge(
            'min-w-0 flex-1 self-stretch px-0 py-2.5 font-normal text-base text-ink',
            inputProps.multiline && 'min-h-20',
            isLarge && 'font-bold text-2xl',
          )}
          {...inputProps}
        />
        {suffix ? (
          <Text tone="neutral" className="font-medium">
            {suffix}
          </Text>
        ) : null}
        {accessory}
      </View>
    </FieldFrame>
  );
}
