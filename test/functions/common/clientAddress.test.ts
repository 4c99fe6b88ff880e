import { getClientAddress } from '../../../functions/src/common/clientAddress';

it.each([
  ['203.0.113.7', '203.0.113.7'],
  ['198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:0:1:a:b:c:d', '2001:db8:0:1::/64'],
  ['2001:db8:0:1::2', '2001:db8:0:1::/64'],
  ['2001:db8::a:b:c:d', '2001:db8:0:0::/64'],
  [undefined, 'unknown'],
])('resolves X-Forwarded-For %p to %s', (headerValue, expectedAddress) => {
  expect(getClientAddress({ 'x-forwarded-for': headerValue })).toBe(expectedAddress);
});
