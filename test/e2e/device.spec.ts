import { expect, test } from '@playwright/test';

// Without Firestore the app shows its bundled schedule, whose kickoffs are the real ones.
test.beforeEach(async ({ page }) => {
  await page.route(/google\.firestore/, (route) => route.abort());
  await page.goto('/');
  await page.getByRole('button', { name: 'Skip' }).click();
});

for (const [timezoneId, expectedKickoff] of [
  ['Europe/Madrid', 'Friday 12 June 04:00'],
  ['America/Sao_Paulo', 'Thursday 11 June 23:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a match near midnight is listed once at its local time', async ({ page }) => {
      await page.clock.setSystemTime('2026-06-11T12:00Z');

      await page.getByRole('tab', { name: 'Matches' }).click();

      await expect(
        page.getByRole('button', { name: /^South Korea v Czechia/ }),
      ).toHaveAccessibleName(`South Korea v Czechia, ${expectedKickoff}, Group A`);
    });
  });
}

test('the theme follows the system without a reload', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(page.getByText('Home', { exact: true })).toHaveCSS('color', 'rgb(245, 158, 11)');
});

test('losing the network shows the offline banner', async ({ page, context }) => {
  await context.setOffline(true);

  await expect(page.getByText(/^Offline/)).toBeVisible();
});

test('a two-finger pinch enlarges the bracket', async ({ page, context }) => {
  await page.getByRole('tab', { name: 'Standings' }).click();
  await page.getByRole('tab', { name: 'Bracket' }).click();
  const slot = page.getByText('TBD').first();
  const initialBox = await slot.boundingBox();
  const session = await context.newCDPSession(page);

  for (const distance of [30, 40, 50, 60, 70, 80]) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: 195 - distance, y: 400 },
        { x: 195 + distance, y: 400 },
      ],
    });
  }

  await expect
    .poll(async () => (await slot.boundingBox()).width)
    .toBeGreaterThan(initialBox.width * 1.2);
});

test('a mouse drag on the bracket opens no match', async ({ page }) => {
  await page.getByRole('tab', { name: 'Standings' }).click();
  await page.getByRole('tab', { name: 'Bracket' }).click();
  const { x, y } = await page.getByText('TBD').nth(4).boundingBox();

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y - 80, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible();
});
