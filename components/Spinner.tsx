import {useIntl} from 'react-intl';
import {ActivityIndicator} from 'react-native';
import {commonMessages} from '../helpers/messages';
import {colors} from '../helpers/theme';

interface Props {
  color?: keyof typeof colors;
  size?: 'small' | 'large';
}

export const Spinner = ({color = 'textSecondary', size = 'small'}: Props) => (
  <ActivityIndicator
    aria-label={useIntl().formatMessage(commonMessages.loading)}
    color={colors[color]}
    size={size}
  />
);
