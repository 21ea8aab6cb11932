import type { Pose } from '@/lib/tracking/types';

/** What the page and the development server agree on. See docs/development-host.md. */

export const SUPPORT_PATH = '/support/';
export const WORKERS_PATH = '/workers/';

/**
 * A WebSocket to `/relay?port=<port>` is one UDP socket. Each message from the client is one
 * datagram, and gets one text reply, in order: empty if it was sent, or else the error message.
 */
export const RELAY_PATH = '/relay';

/** A WebSocket to this path receives each `ListenerEvent` as JSON, starting with `status`. */
export const LISTENER_PATH = '/listener';

export type ListenerStatus = 'listening' | 'portTaken' | 'stopped';

export interface ListenerInfo {
  status: ListenerStatus;
  port: number;
  host: string;
  /** Where the relay sends. The listener receives those packets only if this equals `host`. */
  relayHost: string;
}

export type ListenerEvent =
  | { type: 'status'; listener: ListenerInfo }
  | { type: 'packet'; receivedAtMs: number; pose: Pose }
  | { type: 'invalidPacket' };

/** Returns the WebSocket URL of `path` on the server at `httpOrigin`. */
export function getSocketUrl(httpOrigin: string, path: string): string {
  return httpOrigin.replace(/^http/, 'ws') + path;
}
