import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';
import { useCallback } from 'react';

import type { Reception } from '@/dev/pc-view/packet-monitor';
import type { PcViewCommand } from '@/dev/pc-view/pc-view.worker';
import { WORKERS_PATH } from '@/dev/protocol';

/** Bounds the cost of a frame on a large, dense display that has no GPU. */
const MAX_PIXEL_COUNT = 2_200_000;

interface CockpitCanvasProps {
  /** A new function restarts the worker. */
  onReception: (reception: Reception) => void;
}

/** A canvas can be transferred only once, so each worker gets a new one. Returns the cleanup. */
function startWorker(container: HTMLElement, onReception: CockpitCanvasProps['onReception']) {
  const element = container.appendChild(document.createElement('canvas'));
  element.className = 'h-full w-full';
  const canvas = element.transferControlToOffscreen();
  const fontUrl = Asset.fromModule(Inter_600SemiBold).uri;

  const worker = new Worker(`${WORKERS_PATH}pc-view.worker.js`);
  worker.onmessage = ({ data }: MessageEvent<Reception>) => onReception(data);
  worker.postMessage({ type: 'start', canvas, fontUrl } satisfies PcViewCommand, [canvas]);

  const resizeObserver = new ResizeObserver(() => {
    const viewport = { widthPx: container.clientWidth, heightPx: container.clientHeight };
    const areaPx = viewport.widthPx * viewport.heightPx;
    if (areaPx === 0) return;
    const pixelRatio = Math.min(devicePixelRatio, Math.sqrt(MAX_PIXEL_COUNT / areaPx));
    worker.postMessage({ type: 'resize', viewport, pixelRatio } satisfies PcViewCommand);
  });
  resizeObserver.observe(container);

  return () => {
    resizeObserver.disconnect();
    worker.terminate();
    element.remove();
  };
}

/** Fills its parent with the cockpit scene. */
export function CockpitCanvas({ onReception }: CockpitCanvasProps) {
  const attachWorker = useCallback(
    (container: HTMLDivElement) => startWorker(container, onReception),
    [onReception],
  );
  return (
    <div
      ref={attachWorker}
      role="img"
      aria-label="Cockpit, seen from the pose in the latest packet"
      className="absolute inset-0"
    />
  );
}
