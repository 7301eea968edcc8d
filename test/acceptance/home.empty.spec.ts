import { expect, test } from '../support/browser';

test('check 1: an empty database shows "No watches listed yet" to a signed-out user', async ({
  openPage,
}) => {
  const page = await openPage(null);
  await expect(page.getByText('No watches listed yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'List a watch' })).toBeVisible();
});
