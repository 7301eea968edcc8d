import { PASSWORD } from '@/dev/demo/logins';
import { generateId } from '@/dev/seed/generateId';
import { expect, test } from '../support/browser';
import { getButton } from '../support/getButton';
import { signIn } from '../support/signIn';
import { waitForEmailLink } from '../support/waitForEmailLink';

const generateEmail = () => `${generateId().toLowerCase()}@mahog.test`;
const pressButton = (page, name) => getButton(page, name).click();

async function requestSignInLink(page, email) {
  await pressButton(page, 'Send me a sign-in link');
  await page.getByTestId('email').fill(email);
  await pressButton(page, 'Send link');
  await expect(page.getByText('Check your email')).toBeVisible();
  return waitForEmailLink(email, 'EMAIL_SIGNIN');
}

test('sign-up sends a confirmation email whose link marks the profile', async ({
  backend,
  openPage,
}) => {
  const email = generateEmail();
  const page = await openPage(null, '/welcome');
  await pressButton(page, 'New here? Sign up');
  await page.getByTestId('name').fill('Galilee Dials');
  await page.getByTestId('email').fill(` ${email.toUpperCase()} `);
  await page.getByTestId('password').fill(PASSWORD);
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Create account');
  await pressButton(page, 'Account');
  await expect(page.getByText('Galilee Dials')).toBeVisible();

  await page.goto(await waitForEmailLink(email, 'VERIFY_EMAIL'));
  const { uid } = await backend.server.auth.getUserByEmail(email);
  await expect
    .poll(() => backend.readDocument(`users/${uid}`))
    .toMatchObject({ emailConfirmed: true });
});

test('an account created by email link is asked for its name', async ({ openPage }) => {
  const page = await openPage(null, '/welcome');
  await page.goto(await requestSignInLink(page, generateEmail()));
  await page.getByTestId('name').fill('Negev Time');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Account');
  await expect(page.getByText('Negev Time')).toBeVisible();
});

test('a sign-in link opened on another device asks for the email again', async ({
  backend,
  openPage,
}) => {
  const user = await backend.createUser();
  const link = await requestSignInLink(await openPage(null, '/welcome'), user.email);
  const page = await openPage(null, link);
  await expect(page.getByText('Enter the address that this link was sent to.')).toBeVisible();
  await page.getByTestId('email').fill(user.email);
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Account');
  await expect(page.getByText(user.displayName)).toBeVisible();
});

test('a password reset lets the user sign in with the new password', async ({
  backend,
  openPage,
}) => {
  const user = await backend.createUser();
  await backend.server.auth.updateUser(user.id, { password: 'forgotten password' });
  const page = await openPage(null, '/welcome');
  await pressButton(page, 'Forgot password?');
  await page.getByTestId('email').fill(user.email);
  await pressButton(page, 'Send link');

  const resetUrl = new URL(await waitForEmailLink(user.email, 'PASSWORD_RESET'));
  resetUrl.searchParams.set('newPassword', PASSWORD);
  await page.goto(resetUrl.href);
  await signIn(page, user);
  await pressButton(page, 'Account');
  await expect(page.getByText(user.displayName)).toBeVisible();
});

test('a wrong password shows an error and keeps the input', async ({ backend, openPage }) => {
  const user = await backend.createUser();
  const page = await openPage(null, '/welcome');
  await page.getByTestId('email').fill(user.email);
  await page.getByTestId('password').fill('wrong password');
  await pressButton(page, 'Sign in');
  await expect(page.getByText("That email and password don't match")).toBeVisible();
  await expect(page.getByTestId('email')).toHaveValue(user.email);
});

test('an action that requires sign-in resumes after Welcome', async ({ backend, openPage }) => {
  const page = await openPage(null);
  await pressButton(page, 'Sell');
  await signIn(page, await backend.createUser());
  await expect(page).toHaveURL('/sell');
});

test('the selected language sets the layout direction and survives a reload', async ({
  openPage,
}) => {
  const page = await openPage(null, '/account');
  await page.getByRole('radio', { name: 'עברית' }).click();
  await expect(page.getByRole('heading', { name: 'חשבון' })).toBeVisible();
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
});
