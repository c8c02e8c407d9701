import type { AppLifecycle } from '@gleisfunk/mobile-app/src/ports';

import { createEmitter } from './createEmitter';

export interface FakeAppLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe: changes.subscribe,
    setForeground(value) {
      isForeground = value;
      changes.emit(value);
    },
  };
}
