import ipaddr from 'ipaddr.js';

export function isLoopbackHost(host) {
  const address = host.replace(/^\[|\]$/g, '');
  if (!ipaddr.isValid(address)) return address === 'localhost';
  return ipaddr.process(address).range() === 'loopback';
}

/** An IPv4 address, or the /64 prefix of an IPv6 address, since one subscriber holds all of it. */
export function getClientNetwork(ipAddress) {
  if (!ipaddr.isValid(ipAddress)) return 'unknown';
  const address = ipaddr.process(ipAddress);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}
