import { createFakeAnalytics, type FakeAnalytics } from '@gleisfunk/dev/fakeAnalytics';
import { createFakePushGateway, type FakePushGateway } from '@gleisfunk/dev/fakePush';
import {
  createFakeAppLifecycle,
  type FakeAppLifecycle,
} from '@gleisfunk/dev/fakes/fakeAppLifecycle';
import { createFakeClock, type FakeClock } from '@gleisfunk/dev/fakes/fakeClock';
import {
  createFakeLocalNotifier,
  type FakeLocalNotifier,
} from '@gleisfunk/dev/fakes/fakeLocalNotifier';
import {
  createFakeLocationProvider,
  type FakeLocationProvider,
} from '@gleisfunk/dev/fakes/fakeLocationProvider';
import { createMemoryStorage, type MemoryStorage } from '@gleisfunk/dev/fakes/memoryStorage';

/** The parts of a phone that outlive a restart of the app. */
export interface TestDevice {
  analytics: FakeAnalytics;
  clock: FakeClock;
  lifecycle: FakeAppLifecycle;
  location: FakeLocationProvider;
  notifier: FakeLocalNotifier;
  push: FakePushGateway;
  storage: MemoryStorage;
}

export function createTestDevice(): TestDevice {
  const clock = createFakeClock();
  return {
    analytics: createFakeAnalytics(),
    clock,
    lifecycle: createFakeAppLifecycle(),
    location: createFakeLocationProvider(clock),
    notifier: createFakeLocalNotifier(),
    push: createFakePushGateway(),
    storage: createMemoryStorage(),
  };
}
