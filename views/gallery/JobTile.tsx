import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import {mediaMessages} from '../../components/media/messages';
import {Spinner} from '../../components/Spinner';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatFocalLength} from '../../helpers/format';
import {centerContent, colors, spacing} from '../../helpers/theme';
import type {QueuedJob} from '../../store/jobs';
import {jobMessages} from './messages';
import {useTileSize} from './useTileSize';

interface Props {
  job: QueuedJob;
  onOpenFailedJob(jobId: string): void;
}

export const JobTile = ({job, onOpenFailedJob}: Props) => {
  const intl = useIntl();
  const {formatMessage} = intl;
  const size = useTileSize();
  const {progress} = job;
  const isFailed = job.status === 'failed';
  const pendingMessage =
    progress === null ? jobMessages.saving : jobMessages.progress;
  const status = formatMessage(isFailed ? jobMessages.failed : pendingMessage, {
    progress,
  });
  const focalLength = formatFocalLength(intl, job.settings.focalMm);
  const tileProps = {
    'aria-label': formatMessage(jobMessages.label, {
      type: formatMessage(mediaMessages[job.type]),
      focalLength,
      status,
    }),
    style: [styles.tile, {width: size, height: size}],
  };
  const labels = (
    <>
      <Text variant="caption" color={isFailed ? 'text' : 'textSecondary'}>
        {status}
      </Text>
      <View style={styles.badges}>
        <Text variant="numberSmall">{focalLength}</Text>
        {job.type === 'video' && <Icon name="playFilled" size={10} />}
      </View>
    </>
  );

  return isFailed ? (
    <Touchable {...tileProps} onPress={() => onOpenFailedJob(job.id)}>
      <Icon name="warning" color="accent" />
      {labels}
    </Touchable>
  ) : (
    <View accessible aria-busy {...tileProps}>
      <Spinner />
      {labels}
      <View style={[styles.progress, {width: size * (progress ?? 0)}]} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    ...centerContent,
    gap: spacing.xs,
    paddingBottom: spacing.md,
    backgroundColor: colors.control,
  },
  badges: {
    position: 'absolute',
    left: 6,
    right: 6,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  progress: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: 2,
    backgroundColor: colors.accent,
  },
});
