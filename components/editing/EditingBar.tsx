import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {commonMessages} from '../../helpers/messages';
import {spacing} from '../../helpers/theme';
import {Button} from '../Button';
import {TopBar} from '../TopBar';

interface Props {
  title: string;
  isSaving?: boolean;
  onCancel(): void;
  /** Without it, Save is disabled. */
  onSave?(): void;
}

export const EditingBar = ({title, isSaving, onCancel, onSave}: Props) => {
  const {formatMessage} = useIntl();
  return (
    <TopBar
      title={title}
      left={
        <Button
          isCompact
          variant="plain"
          label={formatMessage(commonMessages.cancel)}
          isDisabled={isSaving}
          onPress={onCancel}
        />
      }
      right={
        <Button
          isCompact
          label={formatMessage(commonMessages.save)}
          isBusy={isSaving}
          isDisabled={!onSave}
          onPress={() => onSave?.()}
          style={styles.saveButton}
        />
      }
    />
  );
};

const styles = StyleSheet.create({saveButton: {marginRight: spacing.sm}});
