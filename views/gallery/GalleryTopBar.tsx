import {useIntl} from 'react-intl';
import {BackButton} from '../../components/BackButton';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {TopBar} from '../../components/TopBar';
import {
  addAllToSelection,
  endSelection,
  selectGalleryItems,
  selectSelectedItems,
  setSelectedIds,
} from '../../store/gallery';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {messages} from './messages';

interface Props {
  hasItems: boolean;
  onOpenSort(): void;
}

export const GalleryTopBar = ({hasItems, onOpenSort}: Props) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  return (
    <TopBar
      title={formatMessage(messages.title)}
      left={<BackButton />}
      right={
        hasItems && (
          <>
            <IconButton
              icon="check-circle"
              label={formatMessage(messages.select)}
              onPress={() => dispatch(setSelectedIds([]))}
            />
            <IconButton
              icon="sort"
              label={formatMessage(messages.sort)}
              onPress={onOpenSort}
            />
          </>
        )
      }
    />
  );
};

export const SelectionTopBar = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const count = useAppSelector(selectSelectedItems).length;
  const itemCount = useAppSelector(selectGalleryItems).length;
  const isAllSelected = count > 0 && count === itemCount;
  return (
    <TopBar
      title={formatMessage(messages.selectedCount, {count})}
      left={
        <IconButton
          icon="close"
          label={formatMessage(messages.endSelection)}
          onPress={() => dispatch(endSelection())}
        />
      }
      right={
        <Button
          variant="link"
          isCompact
          label={formatMessage(
            isAllSelected ? messages.deselectAll : messages.selectAll,
          )}
          onPress={() =>
            isAllSelected
              ? dispatch(setSelectedIds([]))
              : dispatch(addAllToSelection())
          }
        />
      }
    />
  );
};
