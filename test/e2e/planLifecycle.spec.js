import { expectAccessible, getButton, getField, signIn } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { expectPlanBalance, fillFields } from './support/planActions.js';

test('the owner takes a plan through its whole life', async ({ page, shop }) => {
  const dialog = page.getByRole('dialog');
  const effect = dialog.getByRole('group', { name: 'Effect' });
  const plan = await shop.addPlan({ firstDueDate: '2026-11-10' });
  await shop.addPayment(plan, 4_000);
  await signIn(page, shop.owner, `/plans/${plan.id}`);

  await test.step('set active', async () => {
    await getButton(page, /^Set active/).click();
    await expect(effect).toContainText('Rs 26,000');
    await getButton(dialog, 'Yes, set active').click();
    await expect(page.getByText('No longer counted as defaulted')).toBeVisible();
  });

  await test.step('delete the payment', async () => {
    await getButton(page, 'Delete the payment of Rs 4,000').click();
    await getField(dialog, 'Reason').fill('Wrong account');
    await getButton(dialog, 'Delete payment').click();
    await expectPlanBalance(page, 'Rs 60,000');
    const deletedAmount = page.getByText('Rs 4,000', { exact: true }).filter({ visible: true });
    await expect(deletedAmount).toHaveCSS('text-decoration-line', 'line-through');
  });

  await test.step('edit the terms', async () => {
    await getButton(page, 'Edit plan').click();
    await getField(page, 'Markup').fill('32');
    await expectAccessible(page);
    await getButton(page, 'Save').click();
    await expectPlanBalance(page, 'Rs 66,000');
    await expect(page.getByText('Markup: 20% → 32%')).toBeVisible();
  });

  await test.step('settle', async () => {
    await getButton(page, /^Close plan/).click();
    await fillFields(dialog, { 'Last payment': '60000', Reason: 'Paid early' });
    await expect(effect).toContainText('DiscountRs 6,000');
    await getButton(dialog, 'Settle plan').click();
    await expect(getButton(page, /^Clearance letter/)).toBeVisible();
  });

  await test.step('reopen', async () => {
    await getButton(page, /^Reopen plan/).click();
    await getButton(dialog, 'Yes, reopen').click();
    await expectPlanBalance(page, 'Rs 6,000');
  });

  await test.step('cancel with a full refund', async () => {
    await getButton(page, /^Cancel sale/).click();
    await getButton(dialog, 'Refund all').click();
    await getField(dialog, 'Reason').fill('Faulty phone');
    await getButton(dialog, 'Cancel this sale').click();
    await expectPlanBalance(page, 'Rs 0');
    await expect(getButton(page, /^Reopen plan/)).toBeHidden();
  });

  expect(await shop.owner.get(`/plans/${plan.id}`)).toMatchObject({
    status: 'cancelled',
    closure: { refund: 70_000 },
  });
});
