import { screen } from '@testing-library/react-native';
import { fillFields, pressButton } from './support/actions.js';
import { createFakeShop, renderApp } from './support/renderApp.js';

let api;
let shop;

beforeEach(async () => {
  ({ api, shop } = await createFakeShop());
});

test('signing in opens Home', async () => {
  await renderApp({ api });
  await fillFields({ Email: shop.owner.email, Password: shop.owner.password });
  await pressButton('Sign in');
  expect(await screen.findByText('Rafiq Electronics')).toBeVisible();
});
test('a stored session opens Home', async () => {
  await renderApp({ api, user: shop.owner });
  expect(await screen.findByText('Rafiq Electronics')).toBeVisible();
});
