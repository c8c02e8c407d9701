import { createLanConfig } from './lan';

it('opens the emulators that the app calls', () => {
  const { auth, firestore, functions } = createLanConfig().emulators;

  expect([auth.host, firestore.host, functions.host]).toEqual(['0.0.0.0', '0.0.0.0', '0.0.0.0']);
});

it('keeps the hub and the log on loopback', () => {
  const { hub, logging } = createLanConfig().emulators;

  expect([hub.host, logging.host]).toEqual(['127.0.0.1', '127.0.0.1']);
});
