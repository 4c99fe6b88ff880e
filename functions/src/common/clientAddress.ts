import type { IncomingHttpHeaders } from 'node:http';
import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

function getIpv6Prefix(address: string): string {
  const [leadingGroups = [], trailingGroups = []] = address
    .split('::')
    .map((groups) => groups.split(':').filter((group) => group !== ''));
  const omittedGroupCount = IPV6_GROUP_COUNT - leadingGroups.length - trailingGroups.length;
  const groups = [...leadingGroups, ...Array(omittedGroupCount).fill('0'), ...trailingGroups];
  return `${groups.slice(0, IPV6_PREFIX_GROUP_COUNT).join(':')}::/64`;
}

/** The subject of per-address rate limits: an IPv4 address, or the /64 prefix of an IPv6 one. */
export function getClientAddress(headers: IncomingHttpHeaders): string {
  // A client can prepend X-Forwarded-For entries; only the last one is added by Google's front end.
  const addresses = String(headers['x-forwarded-for'] ?? '').split(',');
  const address =
    addresses
      .at(-1)
      ?.trim()
      .replace(/^::ffff:/, '') || 'unknown';
  // An IPv6 client can choose any address within its /64.
  return isIPv6(address) ? getIpv6Prefix(address) : address;
}
