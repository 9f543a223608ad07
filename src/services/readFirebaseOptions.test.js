import { readFirebaseOptions } from './readFirebaseOptions';

test('a build with one setting is told the missing one', () => {
  jest.replaceProperty(process, 'env', { EXPO_PUBLIC_FIREBASE_API_KEY: 'key' });

  expect(readFirebaseOptions).toThrow(/EXPO_PUBLIC_FIREBASE_PROJECT_ID/);
});
