import {type FeedbackDraft, feedbackDraftSchema} from '../domain/feedbackDraft';
import type {KeyValueStore} from '../services/keyValueStore';

const KEY_PREFIX = 'feedback:';

export const writeDraft = (
  keyValueStore: KeyValueStore,
  draft: FeedbackDraft,
): Promise<void> =>
  keyValueStore.setItem(KEY_PREFIX + draft.id, JSON.stringify(draft));

export const eraseDraft = (
  keyValueStore: KeyValueStore,
  draftId: string,
): Promise<void> => keyValueStore.removeItem(KEY_PREFIX + draftId);

/** Skips what is unreadable or invalid, and leaves it stored for the next launch. */
export const readDrafts = async (
  keyValueStore: KeyValueStore,
): Promise<FeedbackDraft[]> => {
  const readDraft = async (key: string) =>
    feedbackDraftSchema.validateSync(
      JSON.parse((await keyValueStore.getItem(key)) ?? 'null'),
    );
  const keys = await keyValueStore.getAllKeys().catch((): string[] => []);
  const results = await Promise.allSettled(
    keys.filter(key => key.startsWith(KEY_PREFIX)).map(readDraft),
  );
  return results.flatMap(result =>
    result.status === 'fulfilled' ? [result.value] : [],
  );
};
