import { readFirebaseOptions } from './readFirebaseOptions';

function setEnvironment(projectId) {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId,
  });
}

it('reads the options from the environment', () => {
  setEnvironment(' project ');

  expect(readFirebaseOptions()).toEqual({ apiKey: 'key', appId: 'app', projectId: 'project' });
});

it('names a variable that is not set', () => {
  setEnvironment('');

  expect(readFirebaseOptions).toThrow('EXPO_PUBLIC_FIREBASE_PROJECT_ID is not set');
});
