import {test} from './browser';

const ANIMATION_SETTLE_MS = 600;

/** Writes build/screenshots/<project>/<name>.png once transitions have ended. */
export const saveScreenshot = async ({page}, name) => {
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  // A tap on a sliding sheet can scroll the page to the Device controls.
  await page.evaluate('window.scrollTo(0, 0)');
  await page.screenshot({
    path: `build/screenshots/${test.info().project.name}/${name}.png`,
  });
};
