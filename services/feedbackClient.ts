import type {Feedback} from '../domain/feedback';
import type {SendOutcome} from '../domain/feedbackDraft';

export interface FeedbackClient {
  /** Makes one attempt. Never rejects. */
  send(feedback: Feedback): Promise<SendOutcome>;
}

const REQUEST_TIMEOUT_MS = 10_000;

const readOutcome = async (response: Response): Promise<SendOutcome> => {
  if (response.status >= 400 && response.status < 500) {
    return 'rejected';
  }
  // A captive portal also answers 200, so the body must confirm the delivery.
  const isAccepted = response.ok && (await response.json()).ok === true;
  return isAccepted ? 'accepted' : 'unavailable';
};

/** `endpointUrl` is the full URL of `POST /feedback`. */
export const createFeedbackClient = (endpointUrl: string): FeedbackClient => ({
  send: async feedback => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(endpointUrl, {
        method: 'POST',
        headers: {'Content-Type': 'application/json'},
        body: JSON.stringify(feedback),
        signal: controller.signal,
      });
      return await readOutcome(response);
    } catch {
      return 'unavailable';
    } finally {
      clearTimeout(timer);
    }
  },
});
