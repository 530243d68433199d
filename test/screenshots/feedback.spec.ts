import {expect, test} from '../support/browser';
import {openFeedback, sendFeedback} from '../support/feedbackPage';
import {saveScreenshot} from '../support/screenshot';

const TOAST = 'Thank you';

/** Makes the preview behave as a build with a feedback URL, whose server answers with `json`. */
const routeFeedback = async ({page}, json) => {
  await page.route('/preview-config.json', route =>
    route.fulfill({json: {feedbackUrl: '/feedback'}}),
  );
  await page.route('/feedback', route => route.fulfill({json}));
};

const saveHistoryScreenshot = async (phone, statusText, name) => {
  await expect(phone.getText(statusText)).toBeVisible();
  await expect(phone.getText(TOAST)).toBeHidden();
  await phone.getText('Your messages').evaluate(heading => {
    heading.scrollIntoView();
    heading.ownerDocument.scrollingElement.scrollTo(0, 0);
  });
  await saveScreenshot(phone, name);
};

test('Feedback form', async ({phone}) => {
  await routeFeedback(phone, {ok: true});
  await openFeedback(phone);
  await saveScreenshot(phone, 'feedback-empty');

  await sendFeedback(phone, 'Blurry');
  await expect(phone.getText('at least 10 characters')).toBeVisible();
  await saveScreenshot(phone, 'feedback-invalid');

  await phone
    .getControl('Message', 'textbox')
    .fill(
      'At 135 mm the focus ring stays on screen after I flip to the front camera.',
    );
  await phone.press('Include diagnostics', 'switch');
  await expect(phone.getText('Simulated phone')).toBeVisible();
  await saveScreenshot(phone, 'feedback-diagnostics');
});

test('Feedback queued and sent', async ({phone}) => {
  await routeFeedback(phone, {ok: true});
  await openFeedback(phone);
  await phone.control(({device}) => device.networkStatus.connected.set(false));
  await phone.press('Idea', 'radio');
  await sendFeedback(phone, 'A 40 mm lens would be perfect for street photos.');
  await saveHistoryScreenshot(
    phone,
    'Waiting for a connection',
    'feedback-queued',
  );

  await phone.control(({device}) => device.networkStatus.connected.set(true));
  await saveHistoryScreenshot(phone, /^Sent$/, 'feedback-sent');
});

test('Feedback failed', async ({phone}) => {
  await routeFeedback(phone, {ok: false});
  await openFeedback(phone);
  await sendFeedback(
    phone,
    'The torch turns off when I change lens during a video.',
  );
  await saveHistoryScreenshot(
    phone,
    'Trying again shortly',
    'feedback-retrying',
  );
  // The three attempts span 35 s.
  await phone.getControl('Try again').waitFor({timeout: 60_000});
  await saveHistoryScreenshot(phone, /^Failed$/, 'feedback-failed');

  await phone.press('Delete');
  await expect(phone.getText('Delete this message?')).toBeVisible();
  await saveScreenshot(phone, 'feedback-delete');
});

test('Feedback in a build without a URL', async ({phone}) => {
  await openFeedback(phone);
  await sendFeedback(phone, 'Could the grid have a golden-ratio option?');
  await saveHistoryScreenshot(phone, /^Queued$/, 'feedback-unavailable');
});
