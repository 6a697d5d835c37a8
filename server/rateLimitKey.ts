import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_GROUP_COUNT = 4;

/** Some proxies append the client's port: "192.0.2.1:5000" or "[2001:db8::1]:5000". */
const ADDRESS_WITH_PORT = /^\[(.+)\](?::\d+)?$|^([^:]+):\d+$/;

/** Identifies one subscriber: an IPv4 address, or an IPv6 /64, since each is given a whole /64. */
export function getRateLimitKey(address: string): string {
  const host = address.replace(ADDRESS_WITH_PORT, '$1$2');
  if (!ipaddr.isValid(host)) return host;
  // `process` turns an IPv4-mapped address, as a dual-stack socket reports it, into IPv4.
  const parsed = ipaddr.process(host);
  return parsed instanceof ipaddr.IPv6
    ? parsed.parts.slice(0, IPV6_PREFIX_GROUP_COUNT).join(':')
    : parsed.toString();
}
