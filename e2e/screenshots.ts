import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { SCENES } from './scenes';
import { expect, test } from './support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, 'screenshots');
/** Long enough for entrances, sheets and the counting score to end. */
const SETTLE_MS = 1000;

const VARIANTS = [
  { name: '390x844', width: 390, height: 844 },
  { name: '375x667', width: 375, height: 667 },
  { name: '844x390', width: 844, height: 390 },
  { name: '820x1180', width: 820, height: 1180 },
  { name: '1180x820', width: 1180, height: 820 },
  { name: 'large-text', width: 390, height: 844, textScale: 2 },
];

test.use({ contentPath: 'apps/mobile/assets/content/content.db' });

for (const { name: variantName, width, height, textScale } of VARIANTS) {
  test.describe(variantName, () => {
    test.use({ viewport: { width, height }, deviceScaleFactor: width < 500 ? 2 : 1 });
    for (const [sceneName, openScene] of Object.entries(SCENES)) {
      test(sceneName, async ({ app, page }) => {
        await app.launch();
        if (textScale) {
          await app.executeUserSql(`UPDATE settings SET text_scale = ${textScale}`);
          await app.launch();
        }
        await openScene(app);
        await page.waitForTimeout(SETTLE_MS);
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, `${variantName}-${colorScheme}`, `${sceneName}.png`),
          });
          const { violations } = await new AxeBuilder({ page })
            .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
            .analyze();
          expect
            .soft(
              violations.flatMap(({ id, nodes }) =>
                nodes.map(({ html }) => `${colorScheme} ${id}: ${html.slice(0, 200)}`),
              ),
            )
            .toEqual([]);
        }
      });
    }
  });
}
