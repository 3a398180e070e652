import { normalizeDigits } from '@qistwar/core/digits.js';

const countDigits = (text) => normalizeDigits(text).replace(/\D/g, '').length;

/**
 * Writes `formattedText` to `input` with the caret after the same digit as before.
 * A browser moves the caret to the end whenever an input's value is replaced.
 */
export function preserveCaret(input, formattedText) {
  if (input.value === formattedText) return;

  const digitCount = countDigits(input.value.slice(0, input.selectionStart));
  let caretIndex = 0;
  while (
    caretIndex < formattedText.length &&
    countDigits(formattedText.slice(0, caretIndex)) < digitCount
  ) {
    caretIndex += 1;
  }
  input.value = formattedText;
  input.setSelectionRange(caretIndex, caretIndex);
}
