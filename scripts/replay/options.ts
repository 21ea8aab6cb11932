import { parseArgs } from 'node:util';

import { z } from 'zod';

import {
  DEFAULT_SEND_RATE_HZ,
  portSchema,
  SEND_RATES_HZ,
  sendRateSchema,
} from '@/lib/connection/target';
import type { Endpoint } from '@/lib/services';

const USAGE = `usage: npm run -s replay -- <trace.csv> [--params <json file>] [--rate ${SEND_RATES_HZ.join('|')}] [--send <host:port>]`;

export interface ReplayOptions {
  tracePath: string;
  paramsPath: string | undefined;
  rateHz: number;
  endpoint: Endpoint | undefined;
}

const endpointPartsSchema = z.tuple([
  z.union([z.ipv4(), z.literal('localhost')]),
  z.coerce.number().pipe(portSchema),
]);

function parseRate(text: string): number {
  const { data: rateHz } = sendRateSchema.safeParse(Number(text));
  if (!rateHz) throw new Error(`--rate must be one of ${SEND_RATES_HZ.join(', ')}; got "${text}"`);
  return rateHz;
}

function parseEndpoint(text: string): Endpoint {
  const { data: parts } = endpointPartsSchema.safeParse(text.split(':'));
  if (!parts) {
    throw new Error(
      `--send must be an IPv4 address and a port, like 127.0.0.1:4242; got "${text}"`,
    );
  }
  return { host: parts[0], port: parts[1] };
}

/** Throws an `Error` that names the first invalid argument. */
export function parseOptions(args: string[]): ReplayOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      params: { type: 'string' },
      rate: { type: 'string', default: String(DEFAULT_SEND_RATE_HZ) },
      send: { type: 'string' },
    },
  });
  const [tracePath] = positionals;
  if (tracePath === undefined || positionals.length > 1) throw new Error(USAGE);
  return {
    tracePath,
    paramsPath: values.params,
    rateHz: parseRate(values.rate),
    endpoint: values.send === undefined ? undefined : parseEndpoint(values.send),
  };
}
