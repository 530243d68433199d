import {useIntl} from 'react-intl';
import {type AccessibilityActionEvent, View} from 'react-native';
import type {Rect} from '../../domain/geometry';
import {getRectStyle} from '../../helpers/rectStyle';
import {messages} from './messages';

interface Props {
  label: string;
  rect: Rect;
  onCrop(): void;
  /** `offset` is −1 for the previous cell and 1 for the next. */
  onMove(offset: number): void;
}

/** Gives a screen reader the tap and the drag of one cell. */
export const CellTarget = ({label, rect, onCrop, onMove}: Props) => {
  const {formatMessage} = useIntl();
  const handleAction = ({
    nativeEvent: {actionName},
  }: AccessibilityActionEvent) => {
    if (actionName === 'activate') {
      onCrop();
    } else {
      onMove(actionName === 'moveLater' ? 1 : -1);
    }
  };
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      accessibilityActions={[
        {name: 'activate', label: formatMessage(messages.cropTitle)},
        {name: 'moveEarlier', label: formatMessage(messages.moveEarlier)},
        {name: 'moveLater', label: formatMessage(messages.moveLater)},
      ]}
      onAccessibilityAction={handleAction}
      style={getRectStyle(rect)}
    />
  );
};
