import {Icon} from '../icons/Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {FormRow} from './FormRow';

interface Props {
  title: string;
  description?: string;
  detail?: string;
  onPress(): void;
}

export const LinkRow = ({title, description, detail, onPress}: Props) => (
  <Touchable onPress={onPress}>
    <FormRow title={title} description={description}>
      {detail !== undefined && <Text color="textSecondary">{detail}</Text>}
      <Icon name="right" size={13} color="textSecondary" />
    </FormRow>
  </Touchable>
);
