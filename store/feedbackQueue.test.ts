import {startStandInFeedbackServer} from '../test/standInFeedbackServer';
import {DIAGNOSTICS} from '../test/support/createFeedback';
import {launchFeedbackQueue, waitUntil} from '../test/support/feedbackQueue';
import {selectQueuedFeedbackCount} from './feedback';
import {retryFeedback} from './feedbackQueue';

let server;
let queue;

beforeEach(async () => {
  jest.useFakeTimers({doNotFake: ['nextTick']});
  server = await startStandInFeedbackServer();
  queue = await launchFeedbackQueue({url: server.url});
});

afterEach(async () => {
  await server.stop();
  await queue.waitForRequests();
  jest.useRealTimers();
});

const submitInMode = async (mode, overrides = {}) => {
  server.mode = mode;
  await queue.submit(overrides);
  await queue.waitForRequests();
};

const advanceByMs = async durationMs => {
  await jest.advanceTimersByTimeAsync(durationMs);
  await queue.waitForRequests();
};

describe('sending', () => {
  it('marks an accepted draft sent', async () => {
    await submitInMode('ok');

    expect(queue.getStatus()).toBe('sent');
  });

  it('sends only the fields of the spec, without diagnostics by default', async () => {
    await submitInMode('ok', {category: 'idea', text: 'Add a 40 mm lens'});

    expect(server.requestBodies).toEqual([
      {
        id: queue.getDrafts()[0].id,
        category: 'idea',
        text: 'Add a 40 mm lens',
        includeDiagnostics: false,
      },
    ]);
  });

  it('sends diagnostics when the user opts in', async () => {
    await submitInMode('ok', {includeDiagnostics: true});

    expect(server.requestBodies[0].diagnostics).toEqual(DIAGNOSTICS);
  });

  it('keeps drafts queued in a build without a URL', async () => {
    const {store, submit} = await launchFeedbackQueue({url: null});

    await submit();

    expect(selectQueuedFeedbackCount(store.getState())).toBe(1);
  });
});

describe('failed attempts', () => {
  it('marks a draft failed at once on a 4xx', async () => {
    await submitInMode('refuse');

    expect(queue.getStatus()).toBe('failed');
  });

  it('does not retry before 5 s', async () => {
    await submitInMode('down');

    await advanceByMs(4999);

    expect(queue.getRequestCount()).toBe(1);
  });

  it('keeps a draft queued until the third attempt, 30 s after the second', async () => {
    await submitInMode('down');

    await advanceByMs(5000);
    await advanceByMs(29_999);

    expect(queue.getRequestCount()).toBe(2);
    expect(queue.getStatus()).toBe('queued');
  });

  it.each(['down', 'serverError'])(
    'marks a draft failed after 3 attempts in mode %s',
    async mode => {
      await submitInMode(mode);

      await advanceByMs(5000);
      await advanceByMs(30_000);
      await advanceByMs(3_600_000);

      expect(queue.getRequestCount()).toBe(3);
      expect(queue.getStatus()).toBe('failed');
    },
  );

  it('retries with the same id after a timeout', async () => {
    server.mode = 'slow';
    await queue.submit();
    await waitUntil(() => server.requestBodies.length === 1);

    await advanceByMs(10_000);
    server.mode = 'ok';
    await advanceByMs(5000);

    const {id} = queue.getDrafts()[0];
    expect(server.requestBodies).toMatchObject([{id}, {id}]);
  });

  it('sends a failed draft on a manual retry', async () => {
    await submitInMode('refuse');

    server.mode = 'ok';
    queue.store.dispatch(retryFeedback(queue.getDrafts()[0].id));
    await queue.waitForRequests();

    expect(queue.getStatus()).toBe('sent');
  });

  it('resets the attempt count on a manual retry', async () => {
    await submitInMode('refuse');
    queue.setOnline(false);

    queue.store.dispatch(retryFeedback(queue.getDrafts()[0].id));

    expect(queue.getDrafts()[0].failedAttemptCount).toBe(0);
  });
});

describe('connectivity', () => {
  it('makes no attempt while offline', async () => {
    queue.setOnline(false);

    await queue.submit();
    await advanceByMs(3_600_000);

    expect(queue.getRequestCount()).toBe(0);
    expect(queue.getStatus()).toBe('queued');
  });

  it('sends every queued draft on reconnection', async () => {
    queue.setOnline(false);
    await queue.submit();
    await queue.submit();

    queue.setOnline(true);
    await queue.waitForRequests();

    expect(queue.getDrafts()).toMatchObject([
      {status: 'sent'},
      {status: 'sent'},
    ]);
  });

  it('does not count a request during which the phone went offline', async () => {
    server.mode = 'slow';
    await queue.submit();

    queue.setOnline(false);
    await advanceByMs(10_000);

    expect(queue.getDrafts()[0].failedAttemptCount).toBe(0);
  });

  it('does not duplicate a request in flight on reconnection', async () => {
    await queue.submit();

    queue.setOnline(false);
    queue.setOnline(true);
    await queue.waitForRequests();

    expect(queue.getRequestCount()).toBe(1);
  });

  it('does not resend a failed draft on reconnection', async () => {
    await submitInMode('refuse');

    queue.setOnline(false);
    queue.setOnline(true);

    expect(queue.getRequestCount()).toBe(1);
  });
});
