import {startStandInFeedbackServer} from '../test/standInFeedbackServer';
import {createFeedback} from '../test/support/createFeedback';
import {waitUntil} from '../test/support/feedbackQueue';
import {createFeedbackClient} from './feedbackClient';

let server;

beforeEach(async () => {
  jest.useFakeTimers({doNotFake: ['nextTick']});
  server = await startStandInFeedbackServer();
});

afterEach(async () => {
  jest.useRealTimers();
  await server.stop();
});

const sendToSlowServer = async durationMs => {
  server.mode = 'slow';
  const outcome = createFeedbackClient(server.url).send(createFeedback());
  await waitUntil(() => server.requestBodies.length === 1);
  jest.advanceTimersByTime(durationMs);
  server.completeSlowRequests();
  return outcome;
};

it('posts the feedback as JSON', async () => {
  const feedback = createFeedback({text: 'Très "bien" 📷\n素晴らしい'});

  await createFeedbackClient(server.url).send(feedback);

  expect(server.requestBodies).toEqual([feedback]);
});

it.each([
  ['ok', 'accepted'],
  ['refuse', 'rejected'],
  ['down', 'unavailable'],
  ['serverError', 'unavailable'],
  ['captivePortal', 'unavailable'],
])('reports a server in mode %s as %s', async (mode, expectedOutcome) => {
  server.mode = mode;

  const outcome = await createFeedbackClient(server.url).send(createFeedback());

  expect(outcome).toBe(expectedOutcome);
});

it('accepts a response after 9.999 s', async () => {
  expect(await sendToSlowServer(9999)).toBe('accepted');
});

it('times out after 10 s', async () => {
  expect(await sendToSlowServer(10_000)).toBe('unavailable');
});
