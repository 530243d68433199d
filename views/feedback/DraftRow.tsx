import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Icon} from '../../components/icons/Icon';
import {Text} from '../../components/Text';
import type {FeedbackDraft} from '../../domain/feedbackDraft';
import {formatDate} from '../../helpers/format';
import {commonMessages} from '../../helpers/messages';
import {useServices} from '../../helpers/services';
import {spacing} from '../../helpers/theme';
import {selectIsOnline} from '../../store/feedback';
import {retryFeedback} from '../../store/feedbackQueue';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  categoryMessages,
  messages,
  queueMessages,
  statusMessages,
} from './messages';

const STATUS_APPEARANCES = {
  queued: {icon: 'clock-circle', color: 'text'},
  sent: {icon: 'check-circle', color: 'textSecondary'},
  failed: {icon: 'exclamation-circle', color: 'accent'},
} as const;

const getQueueMessage = (draft: FeedbackDraft, isOnline: boolean) => {
  if (!isOnline) {
    return queueMessages.offline;
  }
  return draft.failedAttemptCount > 0
    ? queueMessages.retrying
    : queueMessages.sending;
};

interface Props {
  draft: FeedbackDraft;
  onDelete(): void;
}

export const DraftRow = ({draft, onDelete}: Props) => {
  const intl = useIntl();
  const {formatMessage} = intl;
  const dispatch = useAppDispatch();
  const {feedbackClient} = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const {icon, color} = STATUS_APPEARANCES[draft.status];

  return (
    <View style={styles.row}>
      <View accessible style={styles.summary}>
        <View style={styles.header}>
          <Text variant="caption" color="textSecondary" style={styles.heading}>
            {formatMessage(messages.draftHeading, {
              category: formatMessage(categoryMessages[draft.category]),
              date: formatDate(intl, draft.createdAt, 'PP'),
            })}
          </Text>
          <Icon name={icon} size={14} color={color} />
          <Text aria-live="polite" variant="label" color={color}>
            {formatMessage(statusMessages[draft.status])}
          </Text>
        </View>
        <Text numberOfLines={3}>{draft.text.trim()}</Text>
        {draft.status === 'queued' && feedbackClient && (
          <Text variant="caption" color="textSecondary">
            {formatMessage(getQueueMessage(draft, isOnline))}
          </Text>
        )}
      </View>
      {draft.status === 'failed' && (
        <View style={styles.actions}>
          <Button
            isCompact
            variant="secondary"
            label={formatMessage(commonMessages.retry)}
            onPress={() => dispatch(retryFeedback(draft.id))}
          />
          <Button
            isCompact
            variant="plain"
            label={formatMessage(messages.delete)}
            onPress={onDelete}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  summary: {gap: spacing.xs},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2},
  heading: {flex: 1},
  actions: {flexDirection: 'row', gap: spacing.sm},
});
