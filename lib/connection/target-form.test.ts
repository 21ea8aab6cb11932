import { expect, test } from 'vitest';

import { splitAddress } from './address-input';
import { getSubnetRelation } from './subnet';
import { createTargetFormSchema } from './target-form';

const NETWORK = {
  isConnected: true,
  isWifi: true,
  ipAddress: '192.168.1.23',
  subnetMask: '255.255.255.0',
};

function parseForm(host: string, port = '4242') {
  return createTargetFormSchema(NETWORK).safeParse({ host, port, sendRateHz: 240 });
}

test.each([
  '192.168.1.20',
  '  192.168.1.20\t\n',
  '192,168,1,20',
  '192. 168. 1. 20',
  '１９２．１６８．１．２０',
  '192。168。1。20',
  '\u202a192.168.1.20\u202c\u00a0',
  '192.168.1.20:4242',
  '192.168.1.20:',
])('reads %j as 192.168.1.20', (text) => {
  expect(parseForm(text).data).toEqual({ host: '192.168.1.20', port: 4242, sendRateHz: 240 });
});

test.each(['192.168.1.20:5555', ' 192,168,1,20 : 5555 ', '１９２．１６８．１．２０：５５５５'])(
  'separates the port of %j',
  (text) => {
    expect(splitAddress(text)).toEqual({ host: '192.168.1.20', portText: '5555' });
  },
);

test.each([
  ['', 'Enter your PC’s IP address'],
  ['192.168.1.300', '300 is over 255'],
  ['192.1681.20', 'Is a dot missing?'],
  ['192.168.1', 'A part is missing'],
  ['192.168..20', 'A part is missing'],
  ['192.168.1.20.5', 'too many dots'],
  ['192.168.01.20', 'leading zero'],
  ['gaming-pc', 'host name'],
  ['localhost:4242', 'host name'],
  ['192.168.1.2O', 'only numbers and dots'],
  ['192.168.1.2 0', 'only numbers and dots'],
  ['-1.2.3.4', 'only numbers and dots'],
  ['192.168.1.20:abc', 'Only a port number'],
  ['fe80::1', 'IPv6'],
  ['udp://192.168.1.20', 'no slashes'],
  ['0.0.0.0', '0.0.0.0 is reserved'],
  ['240.0.0.1', 'reserved'],
  ['224.0.0.1', 'multicast'],
  ['239.255.255.250', 'multicast'],
  ['255.255.255.255', 'broadcast'],
  ['192.168.1.255', 'broadcast'],
])('refuses the address %j with "%s"', (text, cause) => {
  expect(parseForm(text).error?.issues).toMatchObject([
    { path: ['host'], message: expect.stringContaining(cause) },
  ]);
});

test.each([
  [' 4242 ', 4242],
  ['４２４２', 4242],
  ['1', 1],
  ['65535', 65535],
])('reads the port %j', (text, port) => {
  expect(parseForm('10.0.0.5', text).data?.port).toBe(port);
});

test.each([
  ['', 'whole number'],
  ['42.5', 'whole number'],
  ['1e3', 'whole number'],
  ['0x10', 'whole number'],
  ['-1', 'whole number'],
  ['0', 'out of range'],
  ['65536', 'out of range'],
])('refuses the port %j with "%s"', (text, cause) => {
  expect(parseForm('10.0.0.5', text).error?.issues[0]).toMatchObject({
    path: ['port'],
    message: expect.stringContaining(cause),
  });
});

test.each([
  ['192.168.1.23', '255.255.255.0', 'self'],
  ['127.0.0.1', '255.255.255.0', 'self'],
  ['192.168.1.20', '255.255.255.0', 'inside'],
  ['192.168.2.20', '255.255.255.0', 'outside'],
  ['192.168.1.255', '255.255.252.0', 'inside'],
  ['192.168.3.255', '255.255.252.0', 'broadcast'],
  ['192.168.2.20', null, 'unknown'],
])('%s with mask %s is %s', (host, subnetMask, relation) => {
  expect(getSubnetRelation(host, { ...NETWORK, subnetMask })).toBe(relation);
});
