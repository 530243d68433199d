import {useIntl} from 'react-intl';
import Switch from 'react-native-ui-lib/switch';
import {commonMessages} from '../../helpers/messages';
import {colors} from '../../helpers/theme';
import {FormRow, type FormRowProps} from './FormRow';

interface Props extends Omit<FormRowProps, 'children'> {
  value: boolean;
  onChange(value: boolean): void;
}

export const SwitchRow = ({value, onChange, ...rowProps}: Props) => {
  const {formatMessage} = useIntl();
  return (
    <FormRow {...rowProps}>
      <Switch
        accessibilityLabel={rowProps.title}
        accessibilityHint={
          rowProps.isLocked ? formatMessage(commonMessages.locked) : undefined
        }
        value={value}
        onValueChange={onChange}
        width={48}
        height={28}
        thumbSize={24}
        onColor={colors.accent}
        offColor={colors.raised}
        thumbColor={colors.text}
      />
    </FormRow>
  );
};
