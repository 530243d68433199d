import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Keyboard, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {FormSection} from '../../components/forms/FormSection';
import {TextArea} from '../../components/forms/TextArea';
import {ScreenContent} from '../../components/ScreenContent';
import {ScrollScreen} from '../../components/ScrollScreen';
import {countCharacters, MAX_FEEDBACK_LENGTH} from '../../domain/feedback';
import {spacing} from '../../helpers/theme';
import {selectFeedbackDrafts} from '../../store/feedback';
import {deleteFeedback} from '../../store/feedbackQueue';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {showToast} from '../../store/toasts';
import {CategoryField} from './CategoryField';
import {ConnectionBanner} from './ConnectionBanner';
import {DiagnosticsSection} from './DiagnosticsSection';
import {DraftRow} from './DraftRow';
import {messages, placeholderMessages} from './messages';
import {useFeedbackForm} from './useFeedbackForm';

/** Far above the valid length, so that a long paste can be edited down, yet still persists. */
const MAX_INPUT_LENGTH = 20_000;

export const Feedback = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const drafts = useAppSelector(selectFeedbackDrafts);
  const [draftIdToDelete, setDraftIdToDelete] = useState<string | null>(null);
  const {values, errors, submitCount, isSubmitting, setFieldValue, submitForm} =
    useFeedbackForm();

  const characterCount = countCharacters(values.text);
  // Text that is too short is not an error while the user is still writing it.
  const isErrorVisible =
    submitCount > 0 || characterCount > MAX_FEEDBACK_LENGTH;

  const requestDeletion = (draftId: string) => {
    Keyboard.dismiss();
    setDraftIdToDelete(draftId);
  };
  const confirmDeletion = (draftId: string) => {
    setDraftIdToDelete(null);
    dispatch(deleteFeedback(draftId)).catch(() =>
      dispatch(showToast(messages.deleteFailed)),
    );
  };

  return (
    <>
      <ScreenContent isCovered={draftIdToDelete !== null}>
        <ScrollScreen
          title={formatMessage(messages.title)}
          action={
            <Button
              isCompact
              label={formatMessage(messages.send)}
              isBusy={isSubmitting}
              isDisabled={values.text === ''}
              onPress={submitForm}
              style={styles.sendButton}
            />
          }>
          <CategoryField
            value={values.category}
            onChange={category => setFieldValue('category', category)}
          />
          <TextArea
            label={formatMessage(messages.message)}
            placeholder={formatMessage(placeholderMessages[values.category])}
            counter={formatMessage(messages.counter, {
              count: characterCount,
              maxCount: MAX_FEEDBACK_LENGTH,
            })}
            error={isErrorVisible ? errors.text : undefined}
            maxLength={MAX_INPUT_LENGTH}
            value={values.text}
            onChangeText={text => setFieldValue('text', text)}
          />
          <DiagnosticsSection
            isIncluded={values.includeDiagnostics}
            onChange={isIncluded =>
              setFieldValue('includeDiagnostics', isIncluded)
            }
          />
          <ConnectionBanner />
          {drafts.length > 0 && (
            <FormSection title={formatMessage(messages.history)}>
              {drafts.map(draft => (
                <DraftRow
                  key={draft.id}
                  draft={draft}
                  onDelete={() => requestDeletion(draft.id)}
                />
              ))}
            </FormSection>
          )}
        </ScrollScreen>
      </ScreenContent>
      {draftIdToDelete !== null && (
        <ConfirmSheet
          title={formatMessage(messages.deleteTitle)}
          body={formatMessage(messages.deleteBody)}
          confirmLabel={formatMessage(messages.delete)}
          onConfirm={() => confirmDeletion(draftIdToDelete)}
          onCancel={() => setDraftIdToDelete(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({sendButton: {marginRight: spacing.sm}});
