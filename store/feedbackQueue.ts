import {type FeedbackFormValues, pickFeedback} from '../domain/feedback';
import {
  applySendOutcome,
  createDraft,
  type FeedbackDraft,
  getExcessSentDrafts,
  getRetryDelayMs,
  requeueDraft,
} from '../domain/feedbackDraft';
import type {FeedbackClient} from '../services/feedbackClient';
import {
  addDrafts,
  beginDelivery,
  endDelivery,
  removeDraft,
  selectFeedbackDraft,
  selectFeedbackDrafts,
  selectIsDelivering,
  selectIsOnline,
  setDraft,
  setOnline,
} from './feedback';
import {eraseDraft, readDrafts, writeDraft} from './feedbackStorage';
import type {AppThunk} from './thunk';

const waitForMs = (durationMs: number) =>
  new Promise<void>(resolve => setTimeout(resolve, durationMs));

/** Rejects, and keeps the draft, if it cannot be removed from storage. */
export const deleteFeedback =
  (draftId: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {keyValueStore}) => {
    await eraseDraft(keyValueStore, draftId);
    dispatch(removeDraft(draftId));
  };

/** A failed write only repeats a request after the next launch, and the server is idempotent. */
const updateDraft =
  (draft: FeedbackDraft): AppThunk =>
  (dispatch, getState, {keyValueStore}) => {
    dispatch(setDraft(draft));
    const excessDrafts = getExcessSentDrafts(selectFeedbackDrafts(getState()));
    Promise.allSettled([
      writeDraft(keyValueStore, draft),
      ...excessDrafts.map(({id}) => dispatch(deleteFeedback(id))),
    ]);
  };

/** Sends `draft` once, then waits for the back-off if it is to be retried. */
const attemptDelivery =
  (draft: FeedbackDraft, client: FeedbackClient): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {networkStatus}) => {
    let wasDisconnected = false;
    const unsubscribe = networkStatus.subscribe(isConnected => {
      wasDisconnected ||= !isConnected;
    });
    const outcome = await client.send(pickFeedback(draft));
    unsubscribe();
    if (outcome === 'unavailable' && wasDisconnected) {
      return;
    }

    const updatedDraft = applySendOutcome(draft, outcome);
    dispatch(updateDraft(updatedDraft));
    if (updatedDraft.status === 'queued') {
      await waitForMs(getRetryDelayMs(updatedDraft));
    }
  };

/** Repeats attempts while the draft is queued and the phone is online. */
const deliverDraft =
  (draftId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, {feedbackClient}) => {
    if (!feedbackClient || selectIsDelivering(getState(), draftId)) {
      return;
    }
    dispatch(beginDelivery(draftId));
    let draft = selectFeedbackDraft(getState(), draftId);
    while (draft?.status === 'queued' && selectIsOnline(getState())) {
      await dispatch(attemptDelivery(draft, feedbackClient));
      draft = selectFeedbackDraft(getState(), draftId);
    }
    dispatch(endDelivery(draftId));
  };

const deliverQueuedDrafts = (): AppThunk => (dispatch, getState) =>
  selectFeedbackDrafts(getState())
    .filter(draft => draft.status === 'queued')
    .forEach(draft => dispatch(deliverDraft(draft.id)));

/** Resolves once the draft is stored, before it is sent. Rejects if it cannot be stored. */
export const submitFeedback =
  (values: FeedbackFormValues): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {appInfo, clock, createUuid, keyValueStore}) => {
    const draft = createDraft(
      {...values, id: createUuid(), diagnostics: appInfo},
      clock.getNowMs(),
    );
    await writeDraft(keyValueStore, draft);
    dispatch(setDraft(draft));
    dispatch(deliverDraft(draft.id));
  };

export const retryFeedback =
  (draftId: string): AppThunk =>
  (dispatch, getState) => {
    const draft = selectFeedbackDraft(getState(), draftId);
    if (draft?.status === 'failed') {
      dispatch(updateDraft(requeueDraft(draft)));
      dispatch(deliverDraft(draftId));
    }
  };

/** Loads the stored drafts, and sends the queued ones now and on each reconnection. */
export const startFeedbackQueue =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {keyValueStore, networkStatus}) => {
    const handleConnectivity = (isConnected: boolean) => {
      dispatch(setOnline(isConnected));
      dispatch(deliverQueuedDrafts());
    };
    networkStatus.subscribe(handleConnectivity);
    handleConnectivity(await networkStatus.isConnected());
    dispatch(addDrafts(await readDrafts(keyValueStore)));
    dispatch(deliverQueuedDrafts());
  };
