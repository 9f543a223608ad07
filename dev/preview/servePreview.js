import { once } from 'node:events';
import { createServer } from 'node:http';
import { chromium } from 'playwright-core';
import serveStatic from 'serve-static';
import which from 'which';
import { runProgram } from '../commands/runProgram.js';

const OUTPUT_DIRECTORY = 'dev/dist';

/** Builds the browser preview in production mode. */
export async function buildPreview() {
  const exportArguments = ['export', '--platform', 'web', '--no-minify', '--max-workers', '2'];
  const exitStatus = await runProgram('expo', exportArguments, { cwd: 'dev' });
  if (exitStatus !== 0) throw new Error(`expo export exited with status ${exitStatus}`);
}

/** Serves the built preview on the stack's app port, and returns its URL. */
export async function servePreview(ports) {
  const serveFile = serveStatic(OUTPUT_DIRECTORY);
  const server = createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(204).end()),
  );
  await once(server.listen(ports.app, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${ports.app}`;
}

export function launchBrowser() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: [
      '--disable-gpu',
      '--disable-quic',
      // Each of these starts further renderer processes. The popups cost 1 s of CPU time for each
      // browser context, and an out-of-process iframe can miss a click under load.
      '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,IsolateSandboxedIframes',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
    ],
  });
}

let previewUrl;

/** Builds and serves the preview, once for all callers in this process. Resolves to its URL. */
export function startPreview(ports) {
  previewUrl ??= buildPreview().then(() => servePreview(ports));
  return previewUrl;
}
