import { renderAsync, screen } from '@testing-library/react-native';
import { Text } from '../../src/components/Text.js';

test('an amount in a sentence stays on one line with its "Rs"', async () => {
  await renderAsync(<Text>Rs 500 paid of Rs 10,000</Text>);
  expect(screen.toJSON().children).toEqual(['Rs\u00A0500 paid of Rs\u00A010,000']);
});

test('a lone amount can break after its "Rs", so that its digits stay together', async () => {
  await renderAsync(<Text>Rs 12,500,000</Text>);
  expect(screen.toJSON().children).toEqual(['Rs 12,500,000']);
});

test('the strings and numbers of a Text are mounted as one string', async () => {
  await renderAsync(
    <Text>
      {0} of {6} paid{false}
    </Text>,
  );
  expect(screen.toJSON().children).toEqual(['0 of 6 paid']);
});
