import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Sheet} from '../../components/Sheet';
import {SheetActions, SheetMessage} from '../../components/SheetMessage';
import {commonMessages} from '../../helpers/messages';
import {discardJob, retryJob} from '../../store/captureQueue';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectJob} from '../../store/jobs';
import {jobMessages} from './messages';

interface Props {
  jobId: string;
  onClose(): void;
}

/** Explains why a capture was not saved, and offers to retry or discard it. */
export const FailedJobSheet = ({jobId, onClose}: Props) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const job = useAppSelector(state => selectJob(state, jobId));
  const [isDiscarding, setIsDiscarding] = useState(false);
  if (!job) {
    return null;
  }

  const {type, failure} = job;
  const closeAndRun = (createThunk: typeof retryJob) => {
    onClose();
    dispatch(createThunk(jobId));
  };

  if (isDiscarding) {
    return (
      <ConfirmSheet
        title={formatMessage(jobMessages.discardTitle, {type})}
        body={formatMessage(jobMessages.discardBody)}
        confirmLabel={formatMessage(jobMessages.discard)}
        onConfirm={() => closeAndRun(discardJob)}
        onCancel={onClose}
      />
    );
  }
  const title = formatMessage(jobMessages.failedTitle, {type});
  return (
    <Sheet label={title} onClose={onClose}>
      <SheetMessage
        title={title}
        body={formatMessage(jobMessages[failure ?? 'error'])}
      />
      <SheetActions>
        <Button
          label={formatMessage(commonMessages.retry)}
          onPress={() => closeAndRun(retryJob)}
        />
        <Button
          variant="secondary"
          label={formatMessage(jobMessages.discard)}
          onPress={() => setIsDiscarding(true)}
        />
      </SheetActions>
    </Sheet>
  );
};
