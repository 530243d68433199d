import buildConfig from '../buildConfig.json';
import {
  createFeedbackClient,
  type FeedbackClient,
} from '../services/feedbackClient';

/** Returns null without a usable URL. Only a debug build may send over plain HTTP. */
export const createNativeFeedbackClient = (
  feedbackUrl = buildConfig.feedbackUrl,
  isDebugBuild = __DEV__,
): FeedbackClient | null => {
  const urlPattern = isDebugBuild ? /^https?:\/\// : /^https:\/\//;
  return urlPattern.test(feedbackUrl)
    ? createFeedbackClient(feedbackUrl)
    : null;
};
