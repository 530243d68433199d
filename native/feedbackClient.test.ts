import buildConfig from '../buildConfig.json';
import {createNativeFeedbackClient} from './feedbackClient';

it('creates a client for an HTTPS URL in a release build', () => {
  expect(
    createNativeFeedbackClient('https://localhost/feedback', false),
  ).not.toBeNull();
});

it('creates no client for an HTTP URL in a release build', () => {
  expect(
    createNativeFeedbackClient('http://localhost/feedback', false),
  ).toBeNull();
});

it('creates a client for an HTTP URL in a debug build', () => {
  expect(
    createNativeFeedbackClient('http://localhost/feedback', true),
  ).not.toBeNull();
});

it('creates no client without a URL', () => {
  expect(createNativeFeedbackClient('', true)).toBeNull();
});

it('has an empty or HTTPS feedbackUrl in buildConfig.json', () => {
  expect(buildConfig.feedbackUrl).toMatch(/^(https:\/\/.+)?$/);
});
