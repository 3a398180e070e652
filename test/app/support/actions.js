import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Types into text fields, given as `{ label: text }`. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  }
}

export function setWindowWidth(width) {
  return act(async () => Dimensions.set({ window: { ...Dimensions.get('window'), width } }));
}
