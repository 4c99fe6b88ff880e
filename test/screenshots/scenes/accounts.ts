import { SIGN_IN_LINK_LIFETIME_MS } from '../../../domain/accounts/emailSignIn';
import {
  abortCallable,
  answerCallable,
  goOffline,
  pressButton,
  rejectCallable,
  stallCallable,
  waitForProfile,
} from '../sceneSteps';

const SECRET = 'a'.repeat(64);

function openTestLogins(context) {
  return pressButton(context, 'accounts.options.provider', { provider: 'Google' });
}

function fillField({ page, t }, translationKey, text) {
  return page.getByLabel(t(translationKey)).fill(text);
}

async function submitAddress(context, email = 'alex@example.com') {
  await fillField(context, 'accounts.address.label', email);
  await pressButton(context, 'accounts.address.submit');
}

// The request is answered in the browser, so that repeated captures meet no rate limit.
async function openCodeStep(context) {
  await answerCallable(context, 'requestSignInLink', { json: { result: { verifier: SECRET } } });
  await submitAddress(context);
  await context.page.getByLabel(context.t('accounts.code.label')).waitFor();
}

async function submitRejectedCode(context, errorCode) {
  await openCodeStep(context);
  await rejectCallable(context, 'verifySignInLink', errorCode);
  await fillField(context, 'accounts.code.label', '482913');
}

function openSignInLink({ page }) {
  return page.goto(`${page.url()}?token=${SECRET}`);
}

async function openAccountOffline(context) {
  await fillField(context, 'settings.name.label', 'Alex Silva');
  await goOffline(context);
}

export const scenes = [
  { name: 'onboarding', path: '', isFirstLaunch: true },
  { name: 'onboarding-offline', path: '', isFirstLaunch: true, prepare: goOffline },
  {
    name: 'onboarding-error',
    path: '',
    isFirstLaunch: true,
    async prepare(context) {
      await context.page.route(/accounts:signInWithIdp/, (route) => route.abort());
      await openTestLogins(context);
      await context.page.getByRole('button', { name: 'Alex' }).click();
    },
  },
  { name: 'sign-in', path: 'sign-in-options' },
  { name: 'sign-in-offline', path: 'sign-in-options', prepare: goOffline },
  {
    name: 'sign-in-to-follow',
    path: 'team/BRA',
    prepare: (context) => pressButton(context, 'favourites.follow'),
  },
  { name: 'sign-in-test-logins', path: 'sign-in-options', prepare: openTestLogins },
  { name: 'email-address', path: 'sign-in' },
  {
    name: 'email-address-invalid',
    path: 'sign-in',
    prepare: (context) => submitAddress(context, 'alex@example'),
  },
  {
    name: 'email-address-error',
    path: 'sign-in',
    async prepare(context) {
      await rejectCallable(context, 'requestSignInLink', 'MAIL_UNAVAILABLE');
      await submitAddress(context);
    },
  },
  { name: 'email-address-offline', path: 'sign-in', prepare: goOffline },
  { name: 'email-code', path: 'sign-in', prepare: openCodeStep },
  {
    name: 'email-code-incorrect',
    path: 'sign-in',
    prepare: (context) => submitRejectedCode(context, 'SIGN_IN_CODE_INCORRECT'),
  },
  {
    name: 'email-code-expired',
    path: 'sign-in',
    async prepare(context) {
      await openCodeStep(context);
      await context.page.clock.setSystemTime(Date.now() + SIGN_IN_LINK_LIFETIME_MS);
    },
  },
  {
    name: 'email-link-loading',
    path: 'sign-in',
    async prepare({ page, t }) {
      await stallCallable({ page }, 'verifySignInLink');
      await openSignInLink({ page });
      await page.getByText(t('accounts.link.progress')).waitFor();
    },
  },
  {
    name: 'email-link-signed-in',
    path: '',
    userId: 'test-free',
    async prepare({ page }) {
      await waitForProfile({ page });
      // A link that starts the app leads to Home, so this one must reach the running app.
      await page.evaluate(() => {
        history.pushState(null, '', '/sign-in?token=unused');
        dispatchEvent(new PopStateEvent('popstate'));
      });
    },
  },
  { name: 'email-link-invalid', path: 'sign-in?token=truncated' },
  {
    name: 'email-link-used',
    path: 'sign-in',
    async prepare(context) {
      await openCodeStep(context);
      await rejectCallable(context, 'verifySignInLink', 'SIGN_IN_LINK_USED');
      await openSignInLink(context);
      await context.page.getByText(context.t('errors.SIGN_IN_LINK_USED')).waitFor();
    },
  },
  { name: 'settings', path: 'settings', userId: 'test-free' },
  { name: 'settings-guest', path: 'settings' },
  { name: 'settings-premium', path: 'settings', userId: 'test-premium' },
  { name: 'account', path: 'account', userId: 'test-free' },
  {
    name: 'account-name-invalid',
    path: 'account',
    userId: 'test-free',
    async prepare(context) {
      await fillField(context, 'settings.name.label', 'A');
      await pressButton(context, 'common.save');
    },
  },
  { name: 'account-offline', path: 'account', userId: 'test-free', prepare: openAccountOffline },
  {
    name: 'account-sign-out',
    path: 'account',
    userId: 'test-free',
    prepare: (context) => pressButton(context, 'settings.signOut.action'),
  },
  {
    name: 'account-deletion',
    path: 'account',
    userId: 'test-premium',
    prepare: (context) => pressButton(context, 'settings.deletion.action'),
  },
  {
    name: 'account-deletion-error',
    path: 'account',
    userId: 'test-premium',
    async prepare(context) {
      await abortCallable(context, 'deleteMyData');
      await pressButton(context, 'settings.deletion.action');
      await pressButton(context, 'settings.deletion.confirm');
    },
  },
  { name: 'about', path: 'about' },
  {
    name: 'about-credits',
    path: 'about',
    prepare: ({ page, t }) =>
      page.getByText(t('settings.credits.flags'), { exact: true }).scrollIntoViewIfNeeded(),
  },
];
