import { consumeRateLimit } from '../../../functions/src/common/rateLimit';

const limit = { name: 'example', maxCount: 1, windowMs: 60_000 };

it('rejects an attempt above maxCount', async () => {
  await consumeRateLimit(limit, 'user-1');

  await expect(consumeRateLimit(limit, 'user-1')).rejects.toMatchObject({ code: 'RATE_LIMITED' });
});

it('counts each subject separately', async () => {
  await consumeRateLimit(limit, 'user-1');

  await expect(consumeRateLimit(limit, 'user-2')).resolves.toBeUndefined();
});

it('accepts an attempt after the window has expired', async () => {
  await consumeRateLimit({ ...limit, windowMs: 0 }, 'user-1');

  await expect(consumeRateLimit(limit, 'user-1')).resolves.toBeUndefined();
});
