import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../helpers/theme';
import {useAppSelector} from '../../store/hooks';
import {selectUnsavedJobs} from '../../store/jobs';
import {JobTile} from './JobTile';
import {jobMessages} from './messages';
import {SectionTitle} from './SectionTitle';

interface Props {
  onOpenFailedJob(jobId: string): void;
}

/** The captures that are being saved, or that failed to save, newest first. */
export const JobSection = ({onOpenFailedJob}: Props) => {
  const {formatMessage} = useIntl();
  const jobs = useAppSelector(selectUnsavedJobs);
  return (
    <>
      <SectionTitle title={formatMessage(jobMessages.section)} />
      <View style={styles.tiles}>
        {[...jobs].reverse().map(job => (
          <JobTile key={job.id} job={job} onOpenFailedJob={onOpenFailedJob} />
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.tileGap,
    // Without this slack, rounding can wrap the last tile of a row.
    marginRight: -spacing.tileGap,
  },
});
