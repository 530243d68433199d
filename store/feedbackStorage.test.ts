import {startStandInFeedbackServer} from '../test/standInFeedbackServer';
import {launchFeedbackQueue} from '../test/support/feedbackQueue';
import {deleteFeedback, startFeedbackQueue} from './feedbackQueue';

let server;
let queue;

beforeEach(async () => {
  jest.useFakeTimers({doNotFake: ['nextTick']});
  server = await startStandInFeedbackServer();
  queue = await launchFeedbackQueue({url: server.url, isOnline: false});
});

afterEach(async () => {
  jest.useRealTimers();
  await server.stop();
});

const relaunch = ({isOnline}) =>
  launchFeedbackQueue({
    url: server.url,
    isOnline,
    storedValues: queue.storedValues,
  });

it('sends a stored draft at launch', async () => {
  await queue.submit();

  const relaunched = await relaunch({isOnline: true});
  await relaunched.waitForRequests();

  expect(relaunched.getStatus()).toBe('sent');
});

it('keeps the attempt count across a relaunch', async () => {
  server.mode = 'down';
  queue.setOnline(true);
  await queue.submit();
  await queue.waitForRequests();

  const relaunched = await relaunch({isOnline: false});

  expect(relaunched.getDrafts()[0].failedAttemptCount).toBe(1);
});

it.each([
  ['truncated JSON', '{"id":"5f0c'],
  ['invalid fields', '{"id":1,"status":"queued"}'],
  ['an unreadable value', 'x'.repeat(3_000_000)],
])('loads the other drafts when one has %s', async (_description, value) => {
  queue.storedValues.set('feedback:corrupt', value);
  await queue.submit({text: 'This one is intact'});

  const relaunched = await relaunch({isOnline: false});

  expect(relaunched.getDrafts()).toMatchObject([{text: 'This one is intact'}]);
});

it('starts the queue when the keys cannot be listed', async () => {
  jest
    .spyOn(queue.keyValueStore, 'getAllKeys')
    .mockRejectedValue(new Error('EIO'));

  await expect(
    queue.store.dispatch(startFeedbackQueue()),
  ).resolves.toBeUndefined();
});

it('rejects a submission that cannot be stored', async () => {
  jest
    .spyOn(queue.keyValueStore, 'setItem')
    .mockRejectedValue(new Error('ENOSPC'));

  await expect(queue.submit()).rejects.toThrow('ENOSPC');

  expect(queue.getDrafts()).toEqual([]);
});

it('does not restore a deleted draft', async () => {
  await queue.submit();

  await queue.store.dispatch(deleteFeedback(queue.getDrafts()[0].id));

  expect((await relaunch({isOnline: false})).getDrafts()).toEqual([]);
});

it('keeps the newest 10 sent drafts and every failed one', async () => {
  queue.setOnline(true);
  for (let number = 0; number <= 12; number++) {
    server.mode = number === 0 ? 'refuse' : 'ok';
    await queue.submit({text: `Feedback number ${number}`});
    await queue.waitForRequests();
  }

  const relaunched = await relaunch({isOnline: false});

  expect(relaunched.getDrafts().map(draft => draft.text)).toEqual(
    [12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 0].map(
      number => `Feedback number ${number}`,
    ),
  );
});
