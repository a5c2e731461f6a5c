import { AppError } from '@shelfroute/core/errors';
import ipaddr from 'ipaddr.js';

/** Decides whether the server may connect to `ipAddress` with `protocol`, such as `https:`. */
export type AddressPolicy = (protocol: string, ipAddress: string) => boolean;

const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

export const isPublicHttpsAddress: AddressPolicy = (protocol, ipAddress) => {
  const address = ipaddr.process(ipAddress);
  const isGlobal = address.kind() === 'ipv4' || address.match(GLOBAL_IPV6_RANGE);
  return protocol === 'https:' && isGlobal && address.range() === 'unicast';
};

/** Parses the base address of an API. `AddressPolicy` decides on its protocol and host. */
export function parseApiUrl(text: string): URL {
  const url = URL.canParse(text) ? new URL(text) : null;
  if (!url || !/^https?:$/.test(url.protocol))
    throw new AppError('address_not_public', 'api_url must be an absolute https:// URL');
  if (url.username || url.password)
    throw new AppError('invalid_request', 'api_url must not hold credentials', {
      field: 'api_url',
    });
  return url;
}

/** Throws unless `isAllowed` accepts every address to which the host of `url` resolved. */
export function assertAddressesAllowed(url: URL, ipAddresses: string[], isAllowed: AddressPolicy) {
  if (!ipAddresses.every((ipAddress) => isAllowed(url.protocol, ipAddress)))
    throw new AppError('address_not_public', `${url.origin} is not a public HTTPS address`);
}
