import {randomUUID} from 'node:crypto';
import {setTimeout as waitForRealMs} from 'node:timers/promises';
import {createFakeKeyValueStore} from '../../dev/keyValueStore.fake';
import {createFakeClock, createFakeNetworkStatus} from '../../dev/system.fake';
import {createFeedbackClient} from '../../services/feedbackClient';
import {selectFeedbackDrafts} from '../../store/feedback';
import {startFeedbackQueue, submitFeedback} from '../../store/feedbackQueue';
import {loadStore} from '../../store/store';
import {DIAGNOSTICS} from './createFeedback';

const POLL_INTERVAL_MS = 5;
const MAX_POLL_COUNT = 2000;

/** Polls in real time, so sockets make progress while Jest's fake timers stand still. */
export const waitUntil = async isMet => {
  for (let pollCount = 0; !isMet(); pollCount++) {
    if (pollCount === MAX_POLL_COUNT) {
      throw new Error(`Timed out waiting until ${isMet}`);
    }
    await waitForRealMs(POLL_INTERVAL_MS);
  }
};

/** Starts the queue on the real store and client. Pass the same `storedValues` to relaunch. */
export const launchFeedbackQueue = async ({
  url,
  isOnline = true,
  storedValues = new Map(),
}) => {
  const feedbackClient = url ? createFeedbackClient(url) : null;
  const send = feedbackClient && jest.spyOn(feedbackClient, 'send');
  const services = {
    appInfo: DIAGNOSTICS,
    clock: createFakeClock(),
    createUuid: randomUUID,
    feedbackClient,
    keyValueStore: createFakeKeyValueStore(storedValues),
    networkStatus: createFakeNetworkStatus(),
  };
  services.networkStatus.connected.set(isOnline);
  const store = await loadStore(services);
  await store.dispatch(startFeedbackQueue());
  const getDrafts = () => selectFeedbackDrafts(store.getState());

  return {
    store,
    storedValues,
    keyValueStore: services.keyValueStore,
    setOnline: services.networkStatus.connected.set,
    getDrafts,
    getStatus: () => getDrafts()[0].status,
    getRequestCount: () => send.mock.calls.length,
    submit: (overrides = {}) => {
      services.clock.advanceByMs(1000);
      return store.dispatch(
        submitFeedback({
          category: 'bug',
          text: 'The torch stays on.',
          includeDiagnostics: false,
          ...overrides,
        }),
      );
    },
    /** Resolves once every started request has ended and the queue has handled its outcome. */
    waitForRequests: async () => {
      await Promise.all(send.mock.results.map(result => result.value));
      await waitForRealMs(0);
    },
  };
};
