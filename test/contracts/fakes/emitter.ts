import { EventEmitter } from 'node:events';

import type { NativeEmitter } from '@/modules/native-emitter';

interface FakeEmitter<Payloads> extends NativeEmitter<Payloads> {
  sendEvent: <Name extends keyof Payloads & string>(name: Name, payload: Payloads[Name]) => void;
}

export function createFakeEmitter<Payloads>(): FakeEmitter<Payloads> {
  const emitter = new EventEmitter();
  return {
    addListener: (name, listener) => {
      emitter.on(name, listener);
      return { remove: () => emitter.off(name, listener) };
    },
    sendEvent: (name, payload) => emitter.emit(name, payload),
  };
}
