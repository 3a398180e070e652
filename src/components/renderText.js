import { Text } from 'react-native';

/** Returns the platform's text element. It is not a component, so each Text is one fewer to render. */
export function renderText({ isNested, ...textProps }) {
  return <Text {...textProps} />;
}
