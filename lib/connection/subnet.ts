import type { NetworkState } from '@/lib/services';

function convertToInt32(address: string): number {
  return address.split('.').reduce((bits, octet) => (bits << 8) | Number(octet), 0);
}

export type SubnetRelation = 'unknown' | 'self' | 'inside' | 'broadcast' | 'outside';

/** Relates the dotted IPv4 address `host` to the phone's own address and subnet. */
export function getSubnetRelation(
  host: string,
  { ipAddress, subnetMask }: NetworkState,
): SubnetRelation {
  if (host === ipAddress || host.startsWith('127.')) return 'self';
  if (ipAddress === null || subnetMask === null) return 'unknown';

  const hostBits = convertToInt32(host);
  const maskBits = convertToInt32(subnetMask);
  if (((hostBits ^ convertToInt32(ipAddress)) & maskBits) !== 0) return 'outside';
  // A /31 subnet has no broadcast address (RFC 3021).
  return (hostBits | maskBits) === ~0 && ~maskBits !== 1 ? 'broadcast' : 'inside';
}
