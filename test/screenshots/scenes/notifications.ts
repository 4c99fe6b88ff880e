import { reloadWithStorage } from '../reloadWithStorage';

function scrollToSection({ page, t }) {
  return page
    .getByText(t('notifications.title'), { exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

async function showSwitches({ page, t }, permission) {
  await reloadWithStorage(page, 'dev.pushPermission', permission);
  await page.getByRole('switch', { name: t('notifications.all') }).waitFor();
  await scrollToSection({ page, t });
}

const SETTINGS = { path: 'settings', userId: 'test-free' };

export const scenes = [
  { name: 'settings-notifications-guest', path: 'settings', prepare: scrollToSection },
  ...['granted', 'undetermined', 'denied'].map((permission) => ({
    ...SETTINGS,
    name: `settings-notifications-${permission}`,
    prepare: (context) => showSwitches(context, permission),
  })),
  {
    ...SETTINGS,
    name: 'settings-notifications-offline',
    async prepare(context) {
      await showSwitches(context, 'granted');
      await context.page.context().setOffline(true);
    },
  },
  {
    ...SETTINGS,
    name: 'settings-notifications-error',
    async prepare(context) {
      await context.page.route('**/registerPushToken', (route) => route.abort());
      await showSwitches(context, 'granted');
    },
  },
];
