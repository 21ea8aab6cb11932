/**
 * Plays the game's part: reads the listener's feed and draws the cockpit. It has its own thread, so
 * neither a packet nor a frame costs the app's thread anything. It posts a `Reception` when that
 * changes, at most once per REPORT_INTERVAL_MS.
 */

import { isEqual } from 'es-toolkit';

import { FONT_FAMILIES } from '@/constants/theme';
import { PacketMonitor, type Reception } from '@/dev/pc-view/packet-monitor';
import { createCamera, type Viewport } from '@/dev/pc-view/scene/camera';
import { drawScene } from '@/dev/pc-view/scene/draw-scene';
import type { Context } from '@/dev/pc-view/scene/drawing';
import { getSocketUrl, LISTENER_PATH, type ListenerEvent } from '@/dev/protocol';
import { NEUTRAL_POSE } from '@/lib/tracking/types';

export type PcViewCommand =
  | { type: 'start'; canvas: OffscreenCanvas; fontUrl: string }
  | { type: 'resize'; viewport: Viewport; pixelRatio: number };

/** A worker's counterpart of `document.fonts`, which the DOM typings lack. */
declare const fonts: Set<FontFace>;

const REPORT_INTERVAL_MS = 200;
const RECONNECT_DELAY_MS = 2000;

const monitor = new PacketMonitor();
let context: Context | null = null;
let viewport: Viewport | null = null;
let pixelRatio = 1;
let isFrameRequested = false;
let hasConnectionSettled = false;
let lastReception: Reception | null = null;

function requestFrame(): void {
  if (isFrameRequested) return;
  isFrameRequested = true;
  requestAnimationFrame(drawFrame);
}

function drawFrame(): void {
  isFrameRequested = false;
  if (!context || !viewport) return;
  const { canvas } = context;
  const width = Math.floor(viewport.widthPx * pixelRatio);
  const height = Math.floor(viewport.heightPx * pixelRatio);
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  context.setTransform(pixelRatio, 0, 0, pixelRatio, 0, 0);
  drawScene(context, createCamera(monitor.pose ?? NEUTRAL_POSE, viewport));
}

function connectToListener(): void {
  const socket = new WebSocket(getSocketUrl(location.origin, LISTENER_PATH));
  socket.onmessage = ({ data }: MessageEvent<string>) => {
    const previousPose = monitor.pose;
    hasConnectionSettled = true;
    monitor.addEvent(JSON.parse(data) as ListenerEvent, performance.now());
    if (!isEqual(monitor.pose, previousPose)) requestFrame();
  };
  socket.onclose = () => {
    hasConnectionSettled = true;
    monitor.listener = null;
    setTimeout(connectToListener, RECONNECT_DELAY_MS);
  };
}

function reportReception(): void {
  const reception = monitor.getReception(performance.now());
  if (!hasConnectionSettled || isEqual(reception, lastReception)) return;
  lastReception = reception;
  postMessage(reception);
}

async function startDrawing(canvas: OffscreenCanvas, fontUrl: string): Promise<void> {
  // A context keeps the fallback for a font that it first used before the font had loaded.
  fonts.add(await new FontFace(FONT_FAMILIES.semibold, `url("${fontUrl}")`).load());
  context = canvas.getContext('2d', { alpha: false });
  requestFrame();
}

addEventListener('message', ({ data: command }: MessageEvent<PcViewCommand>) => {
  if (command.type === 'start') {
    void startDrawing(command.canvas, command.fontUrl);
  } else {
    viewport = command.viewport;
    pixelRatio = command.pixelRatio;
    requestFrame();
  }
});

connectToListener();
setInterval(reportReception, REPORT_INTERVAL_MS);
