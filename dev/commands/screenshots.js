/**
 * Saves each scene of dev/screenshots/scenes/ under screenshots/, and fails on any defect.
 * Usage: npm run screenshots -- [scene name pattern] [--variant es-light-360]... [--skip-build]
 */
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { runWithBackend } from '../backend/runWithBackend.js';
import { setTriggersEnabled } from '../backend/setTriggersEnabled.js';
import { buildPreview, launchBrowser, servePreview } from '../preview/servePreview.js';
import { runScene } from '../screenshots/runScene.js';
import { seedOnce } from '../seed/seedOnce.js';

const DEFAULT_VARIANTS = [
  'es-light-360',
  'en-light-430',
  'es-dark-430',
  'en-dark-360',
  'es-light-360-130',
];

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    variant: { type: 'string', multiple: true, default: DEFAULT_VARIANTS },
    'skip-build': { type: 'boolean' },
  },
});

async function loadScenes(namePattern) {
  const modules = await Promise.all(
    readdirSync('dev/screenshots/scenes').map(
      (fileName) => import(`../screenshots/scenes/${fileName}`),
    ),
  );
  return modules
    .flatMap(({ SCENES }) => Object.entries(SCENES))
    .filter(([sceneName]) => namePattern.test(sceneName));
}

if (!options['skip-build']) await buildPreview();

await runWithBackend({ commandName: 'screenshots' }, async ({ ports, context }) => {
  // Indexing each scene's workspace would occupy the emulator, and delay the callables.
  await setTriggersEnabled(ports, false);
  await seedOnce(context);
  const url = await servePreview(ports);
  const browser = await launchBrowser();
  const scenes = await loadScenes(new RegExp(positionals[0]));
  const pendingRuns = options.variant.flatMap((variantName) =>
    scenes.map(([sceneName, scene]) => ({ variantName, sceneName, scene })),
  );
  let defectCount = 0;

  async function runPendingScenes() {
    while (pendingRuns.length > 0) {
      const defects = await runScene({ browser, context, url, ...pendingRuns.shift() });
      for (const defect of defects) console.error(defect);
      defectCount += defects.length;
    }
  }

  await Promise.all(Array.from({ length: availableParallelism() }, runPendingScenes));
  await browser.close();
  console.log(`Saved to screenshots/ with ${defectCount} defects.`);
  return defectCount > 0 ? 1 : 0;
});
