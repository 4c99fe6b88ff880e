import { abortCallable, goOffline, restartWithStorageEntry } from '../sceneSteps';

function scrollToSection({ page, t }) {
  return page
    .getByText(t('notifications.title'), { exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

async function showSwitches({ page, t }, permission) {
  await restartWithStorageEntry({ page }, 'dev.pushPermission', permission);
  await page.getByRole('switch', { name: t('notifications.all') }).waitFor();
  await scrollToSection({ page, t });
}

const SETTINGS = { path: 'settings', userId: 'test-free' };

export const scenes = [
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
      await goOffline(context);
    },
  },
  {
    ...SETTINGS,
    name: 'settings-notifications-error',
    async prepare(context) {
      await abortCallable(context, 'registerPushToken');
      await showSwitches(context, 'granted');
    },
  },
];
