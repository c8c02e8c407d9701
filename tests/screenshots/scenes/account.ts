import { createSceneAccount } from '../createSceneAccount';
import type { Scene, SceneContext } from '../Scene';
import { pressButton } from '../sceneActions';

async function openSignedInAccount(context: SceneContext): Promise<void> {
  await createSceneAccount(context);
  await context.navigate('Account');
  await context.page.getByText('Other riders only see your emoji.').waitFor();
}

async function openCodeSheet(context: SceneContext): Promise<void> {
  await openSignedInAccount(context);
  await pressButton(context, /Sign in on another phone/);
  await context.page.getByText(/Valid for/).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'account-signed-out',
    async show({ navigate, page }) {
      await navigate('Account');
      await page.getByText('What an account adds').waitFor();
    },
  },
  { name: 'account-signed-in', show: openSignedInAccount },
  {
    name: 'sign-in',
    async show({ navigate, page }) {
      await navigate('SignIn');
      await page.getByText('Welcome back').waitFor();
    },
  },
  {
    name: 'sign-in-offline',
    async show(context) {
      const { navigate, page, goOffline } = context;
      await navigate('SignIn');
      await page.getByRole('textbox', { name: 'Email' }).fill('rider@example.com');
      await page.getByRole('textbox', { name: 'Password' }).fill('correct horse');
      await goOffline();
      await pressButton(context, /^Sign in$/);
      await page.getByText(/No connection/).waitFor();
    },
  },
  {
    name: 'create-account-error',
    async show(context) {
      const { navigate, page } = context;
      await navigate('SignIn', { mode: 'createAccount' });
      await page.getByRole('textbox', { name: 'Email' }).fill('rider@example.com');
      await page.getByRole('textbox', { name: 'Password' }).fill('short');
      await pressButton(context, 'Create account');
      await page.getByText('Use at least 8 characters.').waitFor();
    },
  },
  {
    name: 'reset-password-sent',
    async show(context) {
      const { navigate, page } = context;
      await navigate('SignIn');
      await page.getByRole('textbox', { name: 'Email' }).fill('rider@example.com');
      await pressButton(context, 'Forgot your password?');
      await pressButton(context, 'Send link');
      await page.getByText('Check your inbox').waitFor();
    },
    allowedConsoleErrors: [/400 \(Bad Request\)/],
  },
  {
    name: 'enter-code',
    async show(context) {
      await context.navigate('SignIn');
      await pressButton(context, 'Sign in with a code');
      await context.page.getByRole('textbox', { name: 'Sign-in code' }).fill('7kq2m9xd');
    },
  },
  { name: 'show-code', needsFunctions: true, show: openCodeSheet },
  {
    name: 'show-code-expired',
    needsFunctions: true,
    async show(context) {
      await openCodeSheet(context);
      await context.preview.evaluate(({ clock }) => clock.advance(6 * 60_000));
      await context.page.getByText('This code has expired').waitFor();
    },
  },
  {
    name: 'show-code-offline',
    async show(context) {
      await openSignedInAccount(context);
      await context.goOffline();
      await pressButton(context, /Sign in on another phone/);
      await context.page.getByText('You’re offline').waitFor();
    },
  },
  {
    name: 'sign-out-offline',
    async show(context) {
      await openSignedInAccount(context);
      await context.goOffline();
      await pressButton(context, 'Sign out');
      await context.page.getByText('Sign out?').waitFor();
      await pressButton(context, 'Sign out');
      await context.page.getByText(/Go online to sign out/).waitFor();
    },
  },
  {
    name: 'delete-account',
    async show(context) {
      await openSignedInAccount(context);
      await pressButton(context, 'Delete account');
      await context.page.getByText('Delete your account?').waitFor();
    },
  },
  {
    name: 'delete-anonymous-data',
    async show({ navigate, page }) {
      await navigate('Account', { sheet: 'delete' });
      await page.getByText('Delete your data?').waitFor();
    },
  },
];
