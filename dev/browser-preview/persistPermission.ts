import type { FakePermission } from '../fakes/fakePermission';

/** Keeps a granted permission across page loads, as a phone keeps it across restarts. */
export function persistPermission<Fake extends FakePermission>(fake: Fake, key: string): Fake {
  if (localStorage.getItem(key) === 'granted') {
    fake.setPermission('granted');
  }
  return {
    ...fake,
    async requestPermission() {
      const status = await fake.requestPermission();
      localStorage.setItem(key, status);
      return status;
    },
  };
}
