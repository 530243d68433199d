import {expect, test} from '../support/browser';
import {saveScreenshot} from '../support/screenshot';
import {swipe} from '../support/touch';

test('Welcome', async ({phone}) => {
  await phone.launch();
  for (const position of [1, 2, 3]) {
    await expect(
      phone.getControl(`Card ${position} of 3`, 'img'),
    ).toBeVisible();
    await saveScreenshot(phone, `welcome-${position}`);
    await swipe(phone.page, {x: 330, y: 300}, {x: 40, y: 300});
  }
});
