import { withMediaHost } from './withMediaHost';

function createDevice() {
  const device = { audioFiles: { upload: (fileName, url) => url }, openPlayer: (uri) => uri };
  return withMediaHost(device, '10.0.2.2');
}

test('an upload goes to the host of the stack', () => {
  expect(createDevice().audioFiles.upload('a.aac', 'http://127.0.0.1:8092/a?b=c')).toBe(
    'http://10.0.2.2:8092/a?b=c',
  );
});

test.each([
  ['http://127.0.0.1:8092/a', 'http://10.0.2.2:8092/a'],
  ['file:///Audio/a.aac', 'file:///Audio/a.aac'],
])('%s plays from %s', (uri, expectedUri) => {
  expect(createDevice().openPlayer(uri)).toBe(expectedUri);
});
