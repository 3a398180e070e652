import { render, screen } from '@testing-library/react-native';
import { memoByValue } from '../../src/components/memoByValue.js';

test.each([
  ['an equal record does not render again', 500, 1],
  ['a changed amount renders again', 400, 2],
])('%s', (_, nextBalance, expectedRenderCount) => {
  const renderRow = jest.fn(() => null);
  const Row = memoByValue(renderRow);
  render(<Row customer={{ plan: { balance: 500 } }} />);
  screen.rerender(<Row customer={{ plan: { balance: nextBalance } }} />);
  expect(renderRow).toHaveBeenCalledTimes(expectedRenderCount);
});
