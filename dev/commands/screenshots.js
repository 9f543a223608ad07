/**
 * Saves each scene of dev/screenshots/scenes/ under screenshots/, and fails on any defect.
 * Usage: npm run screenshots -- [scene name pattern] [--variant es-light-360]... [--skip-build]
 */
import { readdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { runWithBackend } from '../backend/runWithBackend.js';
import { buildPreview, launchBrowser, servePreview } from '../preview/servePreview.js';
import { runScene } from '../screenshots/runScene.js';
import { seedOnce } from '../seed/seedOnce.js';

const DEFAULT_VARIANTS = ['es-light-360', 'en-light-430', 'es-dark-430', 'en-dark-360'];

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
  await seedOnce(context);
  const url = await servePreview(ports);
  const browser = await launchBrowser();
  const defects = [];
  for (const [sceneName, scene] of await loadScenes(new RegExp(positionals[0]))) {
    const runs = options.variant.map((variantName) => {
      const [locale, theme, width] = variantName.split('-');
      return runScene({
        browser,
        context,
        url,
        variantName,
        variant: { locale, theme, width: Number(width) },
        sceneName,
        scene,
      });
    });
    defects.push(...(await Promise.all(runs)).flat());
  }
  await browser.close();
  for (const defect of defects) console.error(defect);
  console.log(`Saved to screenshots/ with ${defects.length} defects.`);
  return defects.length > 0 ? 1 : 0;
});
