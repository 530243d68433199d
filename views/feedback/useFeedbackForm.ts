import {type FormikErrors, useFormik} from 'formik';
import {useEffect, useState} from 'react';
import {type IntlShape, useIntl} from 'react-intl';
import {Keyboard} from 'react-native';
import {useStore} from 'react-redux';
import type {ValidationError} from 'yup';
import {
  countCharacters,
  feedbackFormSchema,
  type FeedbackFormValues,
  MAX_FEEDBACK_LENGTH,
  MIN_FEEDBACK_LENGTH,
} from '../../domain/feedback';
import {
  EMPTY_FEEDBACK_FORM,
  saveFeedbackForm,
  selectFeedbackForm,
} from '../../store/feedbackForm';
import {submitFeedback} from '../../store/feedbackQueue';
import {useAppDispatch} from '../../store/hooks';
import type {RootState} from '../../store/rootReducer';
import {showToast} from '../../store/toasts';
import {messages} from './messages';

const formatTextError = (
  {formatMessage}: IntlShape,
  {type}: ValidationError,
  text: string,
) => {
  switch (type) {
    case 'minLength':
      return formatMessage(messages.tooShort, {count: MIN_FEEDBACK_LENGTH});
    case 'maxLength':
      return formatMessage(messages.tooLong, {
        count: countCharacters(text) - MAX_FEEDBACK_LENGTH,
      });
    default:
      return formatMessage(messages.notStorable);
  }
};

/** The controls of the other fields offer only valid values. */
const validateForm = (
  intl: IntlShape,
  values: FeedbackFormValues,
): FormikErrors<FeedbackFormValues> => {
  try {
    feedbackFormSchema.validateSyncAt('text', values);
    return {};
  } catch (error) {
    return {text: formatTextError(intl, error as ValidationError, values.text)};
  }
};

export const useFeedbackForm = () => {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [initialValues] = useState(() => selectFeedbackForm(store.getState()));

  const form = useFormik({
    initialValues,
    validateOnMount: true,
    validate: values => validateForm(intl, values),
    onSubmit: async (values, {resetForm}) => {
      // Before the reset, because iOS applies a pending autocorrection on blur.
      Keyboard.dismiss();
      try {
        await dispatch(submitFeedback(values));
      } catch {
        dispatch(showToast(messages.saveFailed));
        return;
      }
      resetForm({values: EMPTY_FEEDBACK_FORM});
      dispatch(showToast(messages.submitted));
    },
  });

  useEffect(() => {
    dispatch(saveFeedbackForm(form.values));
  }, [dispatch, form.values]);

  return form;
};
