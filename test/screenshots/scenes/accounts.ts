const SECRET = 'a'.repeat(64);
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

function answerCallable(page, functionName, result) {
  return page.route(`**/${functionName}`, (route) =>
    route.fulfill({ headers: CORS_HEADERS, json: { result } }),
  );
}

function rejectCallable(page, functionName, code) {
  const error = { status: 'FAILED_PRECONDITION', message: code, details: { code } };
  return page.route(`**/${functionName}`, (route) =>
    route.fulfill({ status: 400, headers: CORS_HEADERS, json: { error } }),
  );
}

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

function goOffline({ page }) {
  return page.context().setOffline(true);
}

async function submitAddress({ page, t }, email = 'alex@example.com') {
  await page.getByLabel(t('accounts.address.label')).fill(email);
  await pressButton(page, t('accounts.address.submit'));
}

// The request is answered in the browser, so that repeated captures meet no rate limit.
async function openCodeStep({ page, t }) {
  await answerCallable(page, 'requestSignInLink', { verifier: SECRET });
  await submitAddress({ page, t });
  await page.getByLabel(t('accounts.code.label')).waitFor();
}

async function submitRejectedCode({ page, t }, errorCode) {
  await openCodeStep({ page, t });
  await rejectCallable(page, 'verifySignInLink', errorCode);
  await page.getByLabel(t('accounts.code.label')).fill('482913');
}

async function openAccountOffline({ page, t }) {
  await page.getByLabel(t('settings.name.label')).fill('Alex Silva');
  await goOffline({ page });
}

export const scenes = [
  { name: 'onboarding', path: '', isFirstLaunch: true },
  { name: 'onboarding-offline', path: '', isFirstLaunch: true, prepare: goOffline },
  {
    name: 'onboarding-error',
    path: '',
    isFirstLaunch: true,
    async prepare({ page }) {
      await page.route(/accounts:signInWithIdp/, (route) => route.abort());
      await pressButton(page, 'Google');
      await pressButton(page, 'Alex');
    },
  },
  { name: 'sign-in', path: 'sign-in-options' },
  {
    name: 'sign-in-test-logins',
    path: 'sign-in-options',
    prepare: ({ page }) => pressButton(page, 'Google'),
  },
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
      await rejectCallable(context.page, 'requestSignInLink', 'MAIL_UNAVAILABLE');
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
      await context.page.clock.setSystemTime(Date.now() + 16 * 60_000);
    },
  },
  {
    name: 'email-link-loading',
    path: 'sign-in',
    async prepare({ page, t }) {
      await page.route('**/verifySignInLink', () => {});
      await page.goto(`${page.url()}?token=${SECRET}`);
      await page.getByText(t('accounts.link.progress')).waitFor();
    },
  },
  { name: 'email-link-invalid', path: 'sign-in?token=truncated' },
  { name: 'settings', path: 'settings', userId: 'test-free' },
  { name: 'settings-guest', path: 'settings' },
  { name: 'settings-premium', path: 'settings', userId: 'test-premium' },
  { name: 'account', path: 'account', userId: 'test-free' },
  {
    name: 'account-name-invalid',
    path: 'account',
    userId: 'test-free',
    async prepare({ page, t }) {
      await page.getByLabel(t('settings.name.label')).fill('A');
      await pressButton(page, t('common.save'));
    },
  },
  { name: 'account-offline', path: 'account', userId: 'test-free', prepare: openAccountOffline },
  {
    name: 'account-sign-out',
    path: 'account',
    userId: 'test-free',
    prepare: ({ page, t }) => pressButton(page, t('settings.signOut.action')),
  },
  {
    name: 'account-deletion',
    path: 'account',
    userId: 'test-premium',
    prepare: ({ page, t }) => pressButton(page, t('settings.deletion.action')),
  },
  { name: 'about', path: 'about' },
];
