import { parseInviteCode } from '../../../domain/pools/inviteCode';

it.each([
  'K7PX2M',
  'k7px2m',
  ' k7p-x2m ',
  'K7P X2M\n',
  'K7P–X2M',
  'https://noventa.example/join/k7px2m?lang=pt',
  'noventa://join/K7PX2M',
  'Join SUNDAY on Noventa with code K7PX2M: https://noventa.example/join/K7PX2M',
  'Entre no bolão “/join/ABCDEF” no Noventa: https://noventa.example/join/K7PX2M.',
])('reads K7PX2M from %j', (text) => {
  expect(parseInviteCode(text)).toBe('K7PX2M');
});

it.each([
  '',
  'K7PX2',
  'K7PX2MM',
  'K7PX20',
  'K7PX2O',
  'K7PX21',
  'K7PX2I',
  'K7PXÉ2M',
  'https://noventa.example/join/K7PX2MM',
])('returns null for %j', (text) => {
  expect(parseInviteCode(text)).toBeNull();
});
