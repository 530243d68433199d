import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {commonMessages} from '../../helpers/messages';
import {useScreen} from '../../helpers/screen';
import {centerContent} from '../../helpers/theme';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {Spinner} from '../Spinner';
import {EditingBar} from './EditingBar';
import {messages} from './messages';

interface Props {
  title: string;
  /** False once a photo has failed to load. */
  isLoading: boolean;
  photoCount: number;
}

/** Stands in for an `EditingScreen` whose photos are not decoded. */
export const PendingScreen = ({title, isLoading, photoCount}: Props) => {
  const {formatMessage} = useIntl();
  const {close} = useScreen();
  return (
    <>
      <EditingBar title={title} onCancel={close} />
      {isLoading ? (
        <View style={styles.loading}>
          <Spinner size="large" />
        </View>
      ) : (
        <EmptyState
          icon="file-exclamation"
          title={formatMessage(messages.unreadableTitle, {count: photoCount})}
          body={formatMessage(messages.unreadableBody, {count: photoCount})}>
          <Button label={formatMessage(commonMessages.back)} onPress={close} />
        </EmptyState>
      )}
    </>
  );
};

const styles = StyleSheet.create({loading: {...centerContent, flex: 1}});
