import { expect, test } from '@playwright/test';

import { advanceReplay } from '../../dev/replay/advanceReplay';
import { seedBackend } from './backend';

function pressButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

async function startAsGuest(page) {
  await page.goto('/');
  await pressButton(page, 'Skip');
}

// The own row appears twice while it is pinned.
function getLeaderboardRow(page, name) {
  return page.getByRole('button', { name }).first();
}

// The tests share one replay, which only moves forward.
test.describe.configure({ mode: 'serial' });
test.beforeAll(() => seedBackend('group-stage'));

test('a goal reaches Home without a reload', async ({ page }) => {
  await startAsGuest(page);
  await expect(page.getByRole('button', { name: /^Morocco 0, Haiti 1/ })).toBeVisible();

  await advanceReplay(3);

  await expect(page.getByRole('button', { name: /^Morocco 1, Haiti/ })).toBeVisible();
});

test('a prediction in a joined pool is scored at full time', async ({ page }) => {
  await test.step('sign in with the free test login', async () => {
    await page.goto('/');
    await pressButton(page, 'Continue with Google');
    await pressButton(page, 'Alex');
  });

  await test.step('join the demo pool', async () => {
    await openTab(page, 'Pools');
    await pressButton(page, 'Join with code');
    await page.getByRole('textbox', { name: 'Invite code' }).fill('k7px2m');
    await pressButton(page, 'Join pool');
    await openTab(page, 'Confirmed');
    await expect(getLeaderboardRow(page, /Alex · You, 0 pts/)).toBeVisible();
    await expect(getLeaderboardRow(page, /^1st, Kwame/)).toBeVisible();
  });

  await test.step('predict a Mexico win against Czechia', async () => {
    await pressButton(page, /^Predict$/);
    await pressButton(page, 'Add a goal for Mexico');
    await expect(page.getByText('Saved', { exact: true })).toBeVisible();
    await pressButton(page, 'Back');
  });

  await advanceReplay(270);

  await expect(getLeaderboardRow(page, /Alex · You, 1 pt,/)).toBeVisible();
  await expect(getLeaderboardRow(page, /^1st, Lena/)).toBeVisible();
});

test('the assistant answers from the tournament data', async ({ page }) => {
  await startAsGuest(page);
  await openTab(page, 'Assistant');
  await page.getByRole('textbox', { name: 'Your question' }).fill('Who is top scorer?');

  await pressButton(page, 'Send');
  await pressButton(page, 'Agree and ask');

  await expect(page.getByRole('button', { name: 'Report this answer' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Lionel Messi/ })).toBeVisible();
});
