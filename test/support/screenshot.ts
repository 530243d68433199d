import {test} from './browser';

const ANIMATION_SETTLE_MS = 600;

/** Writes build/screenshots/<project>/<name>.png once transitions have ended. */
export const saveScreenshot = async ({page}, name) => {
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await page.screenshot({
    path: `build/screenshots/${test.info().project.name}/${name}.png`,
  });
};
