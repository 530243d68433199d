import {boolean, type InferType, object, string} from 'yup';

export const FEEDBACK_CATEGORIES = ['bug', 'idea', 'billing', 'other'] as const;
export const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 2000;
const MAX_DIAGNOSTIC_LENGTH = 200;

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

/** Counts Unicode code points, as PostgreSQL does. `text.length` counts an emoji twice. */
export const countCharacters = (text: string): number => [...text].length;

/** PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate. */
const isStorable = (text: string): boolean => !/[\0\ud800-\udfff]/u.test(text);

const createTextSchema = (maxLength: number) =>
  string()
    .defined()
    .typeError('${path} must be a string')
    .test(
      'storable',
      '${path} must not contain NUL or a lone surrogate',
      (text = '') => isStorable(text),
    )
    .test(
      'maxLength',
      `\${path} must have at most ${maxLength} characters`,
      (text = '') => countCharacters(text) <= maxLength,
    );

const diagnosticSchema = createTextSchema(MAX_DIAGNOSTIC_LENGTH);

const diagnosticsSchema = object({
  appVersion: diagnosticSchema,
  deviceModel: diagnosticSchema,
  osName: diagnosticSchema,
  osVersion: diagnosticSchema,
  locale: diagnosticSchema,
}).typeError('${path} must be an object');

/** The fields that the user fills in. */
export const feedbackFormSchema = object({
  category: string()
    .required()
    .typeError('${path} must be a string')
    .oneOf(FEEDBACK_CATEGORIES),
  text: createTextSchema(MAX_FEEDBACK_LENGTH).test(
    'minLength',
    `\${path} must have at least ${MIN_FEEDBACK_LENGTH} characters, excluding surrounding whitespace`,
    (text = '') => countCharacters(text.trim()) >= MIN_FEEDBACK_LENGTH,
  ),
  includeDiagnostics: boolean()
    .required()
    .typeError('${path} must be a boolean'),
}).strict();

/** The body of `POST /feedback`. */
export const feedbackSchema = feedbackFormSchema
  .shape({
    id: string()
      .required()
      .typeError('${path} must be a string')
      .matches(UUID_PATTERN, '${path} must be a UUID'),
    diagnostics: diagnosticsSchema.notRequired().default(undefined),
  })
  .required('body must be a JSON object')
  .typeError('body must be a JSON object');

export type FeedbackCategory = (typeof FEEDBACK_CATEGORIES)[number];
export type Diagnostics = InferType<typeof diagnosticsSchema>;
export type FeedbackFormValues = InferType<typeof feedbackFormSchema>;
export type Feedback = InferType<typeof feedbackSchema>;

/** Copies only the listed fields, so nothing else in `source` is shown, sent or stored. */
export const pickDiagnostics = (source: Diagnostics): Diagnostics => ({
  appVersion: source.appVersion,
  deviceModel: source.deviceModel,
  osName: source.osName,
  osVersion: source.osVersion,
  locale: source.locale,
});

/** Returns the fields of `POST /feedback`, with diagnostics only if the user opted in. */
export const pickFeedback = (source: Feedback): Feedback => ({
  id: source.id,
  category: source.category,
  text: source.text,
  includeDiagnostics: source.includeDiagnostics,
  ...(source.includeDiagnostics &&
    source.diagnostics && {diagnostics: pickDiagnostics(source.diagnostics)}),
});
