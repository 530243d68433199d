import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Spinner} from '../../components/Spinner';
import {commonMessages} from '../../helpers/messages';
import {centerContent, spacing} from '../../helpers/theme';
import {selectFilter, selectGalleryRows, selectSort} from '../../store/gallery';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectUnsavedJobs} from '../../store/jobs';
import {selectLibraryStatus} from '../../store/media';
import {reloadLibrary} from '../../store/mediaLifecycle';
import {EmptyGallery} from './EmptyGallery';
import {Grid} from './Grid';
import {JobSection} from './JobSection';
import {messages} from './messages';

interface Props {
  hasItems: boolean;
  onOpenFailedJob(jobId: string): void;
}

/** The grid, or the state that replaces it. */
export const GalleryContent = ({hasItems, onOpenFailedJob}: Props) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectLibraryStatus);
  const filter = useAppSelector(state =>
    hasItems ? selectFilter(state) : 'all',
  );
  const sort = useAppSelector(selectSort);
  const rows = useAppSelector(selectGalleryRows);
  const hasJobs = useAppSelector(
    state => filter === 'all' && selectUnsavedJobs(state).length > 0,
  );
  const retryProps = {
    label: formatMessage(commonMessages.retry),
    onPress: () => dispatch(reloadLibrary()),
  };

  if (rows.length > 0 || hasJobs) {
    return (
      <>
        {status === 'failed' && (
          <View style={styles.banner}>
            <Banner
              icon="warning"
              text={formatMessage(messages.loadFailedBanner)}>
              <Button variant="link" isCompact {...retryProps} />
            </Banner>
          </View>
        )}
        <Grid
          // A new filter or sort starts at the top.
          key={`${filter}:${sort}`}
          rows={rows}
          header={
            hasJobs ? <JobSection onOpenFailedJob={onOpenFailedJob} /> : null
          }
        />
      </>
    );
  }
  return (
    <View style={styles.message}>
      {status === 'loading' && <Spinner size="large" />}
      {status === 'loaded' && <EmptyGallery filter={filter} />}
      {status === 'failed' && (
        <EmptyState
          icon="warning"
          title={formatMessage(messages.loadFailedTitle)}
          body={formatMessage(messages.loadFailedBody)}>
          <Button {...retryProps} />
        </EmptyState>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.screenMargin, marginVertical: spacing.xs},
  message: {...centerContent, flex: 1, paddingBottom: spacing.xxl * 2},
});
