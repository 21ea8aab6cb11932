import type { NetworkState } from '@/lib/services';

import { getSubnetRelation } from './subnet';
import { DEFAULT_PORT } from './target';

export const EXAMPLE_HOST = '192.168.1.20';
/** The one error that every correct address passes through while it is typed. */
export const MISSING_PART_MESSAGE = `A part is missing. An IP address has four numbers, like ${EXAMPLE_HOST}.`;

/** Converts full-width characters, and removes invisible ones and surrounding whitespace. */
export function normalizeInput(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
}

/** Normalizes typed or pasted text, reading commas as dots, and separates a `:port` suffix. */
export function splitAddress(text: string): { host: string; portText: string } {
  const address = normalizeInput(text)
    .split(/[.,。、]/)
    .map((part) => part.trim())
    .join('.');
  const [, host = address, portText = ''] = /^([^:]+):\s*(\d*)$/.exec(address) ?? [];
  return { host: host.trim(), portText };
}

function findSyntaxError(host: string): string | null {
  if (host === '') return 'Enter your PC’s IP address.';
  if (host.includes('/'))
    return `Enter only the IP address, like ${EXAMPLE_HOST}, with no slashes.`;
  if (host.split(':').length > 2)
    return `That looks like IPv6. Use the PC’s IPv4 address, like ${EXAMPLE_HOST}.`;
  if (host.includes(':'))
    return `Only a port number can follow the address, like ${EXAMPLE_HOST}:${DEFAULT_PORT}.`;
  if (/^\p{L}/u.test(host))
    return `A host name won’t work. Use the PC’s IP address, like ${EXAMPLE_HOST}.`;
  if (/[^\d.]/.test(host)) return 'Invalid IP address: use only numbers and dots.';

  const octets = host.split('.');
  if (octets.some((octet) => /^0\d/.test(octet)))
    return 'Invalid IP address: remove the leading zero.';
  if (octets.some((octet) => octet.length > 3))
    return 'Invalid IP address: a number is over 255. Is a dot missing?';
  const oversizedOctet = octets.find((octet) => Number(octet) > 255);
  if (oversizedOctet) return `Invalid IP address: ${oversizedOctet} is over 255.`;
  if (octets.length > 4) return 'Invalid IP address: there are too many dots.';
  return octets.length < 4 || octets.includes('') ? MISSING_PART_MESSAGE : null;
}

function findUnicastError(host: string, network: NetworkState): string | null {
  const firstOctet = parseInt(host, 10);
  if (host === '255.255.255.255' || getSubnetRelation(host, network) === 'broadcast') {
    return 'That is a broadcast address. Use your PC’s own IP address.';
  }
  if (firstOctet === 0 || firstOctet >= 240)
    return `${host} is reserved, so no PC has it. Use your PC’s own IP address.`;
  return firstOctet >= 224 ? 'That is a multicast address. Use your PC’s own IP address.' : null;
}

/** Returns why the normalized `host` cannot be a PC's address, in the player's words, or null. */
export function findHostError(host: string, network: NetworkState): string | null {
  return findSyntaxError(host) ?? findUnicastError(host, network);
}
