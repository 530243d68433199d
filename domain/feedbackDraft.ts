import {type InferType, number, string} from 'yup';
import {type Feedback, feedbackSchema, pickFeedback} from './feedback';

const FEEDBACK_STATUSES = ['queued', 'sent', 'failed'] as const;
const MAX_ATTEMPT_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 5000;
const RETRY_DELAY_FACTOR = 6;
const MAX_SENT_DRAFT_COUNT = 10;

export const feedbackDraftSchema = feedbackSchema.shape({
  status: string().required().oneOf(FEEDBACK_STATUSES),
  createdAt: string().required().datetime(),
  failedAttemptCount: number().required().integer().min(0),
});

export type FeedbackDraft = InferType<typeof feedbackDraftSchema>;

/** `rejected` is a 4xx. `unavailable` is a timeout, a network error or a 5xx. */
export type SendOutcome = 'accepted' | 'rejected' | 'unavailable';

export const createDraft = (
  feedback: Feedback,
  nowMs: number,
): FeedbackDraft => ({
  ...pickFeedback(feedback),
  status: 'queued',
  createdAt: new Date(nowMs).toISOString(),
  failedAttemptCount: 0,
});

export const applySendOutcome = (
  draft: FeedbackDraft,
  outcome: SendOutcome,
): FeedbackDraft => {
  if (outcome === 'accepted') {
    return {...draft, status: 'sent'};
  }
  const failedAttemptCount = draft.failedAttemptCount + 1;
  const canRetry =
    outcome === 'unavailable' && failedAttemptCount < MAX_ATTEMPT_COUNT;
  return {...draft, failedAttemptCount, status: canRetry ? 'queued' : 'failed'};
};

export const requeueDraft = (draft: FeedbackDraft): FeedbackDraft => ({
  ...draft,
  status: 'queued',
  failedAttemptCount: 0,
});

/** 5 s after the first failed attempt, 30 s after the second. */
export const getRetryDelayMs = ({failedAttemptCount}: FeedbackDraft): number =>
  FIRST_RETRY_DELAY_MS * RETRY_DELAY_FACTOR ** (failedAttemptCount - 1);

/** Returns the sent drafts beyond `MAX_SENT_DRAFT_COUNT`. `drafts` is sorted newest first. */
export const getExcessSentDrafts = (drafts: FeedbackDraft[]): FeedbackDraft[] =>
  drafts.filter(draft => draft.status === 'sent').slice(MAX_SENT_DRAFT_COUNT);
