import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {GALLERY_SORTS, type GallerySort} from '../../domain/gallery';
import {colors, spacing} from '../../helpers/theme';
import {selectSort, setSort} from '../../store/gallery';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {messages, sortMessages} from './messages';

export const SortSheet = ({onClose}: {onClose(): void}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const selectedSort = useAppSelector(selectSort);
  const title = formatMessage(messages.sortTitle);

  const applySort = (sort: GallerySort) => {
    dispatch(setSort(sort));
    onClose();
  };

  return (
    <Sheet label={title} onClose={onClose}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {GALLERY_SORTS.map((sort, index) => {
        const isSelected = sort === selectedSort;
        return (
          <Touchable
            key={sort}
            role="radio"
            aria-checked={isSelected}
            onPress={() => applySort(sort)}
            style={[styles.option, index > 0 && styles.divider]}>
            <Text color={isSelected ? 'accent' : 'text'} style={styles.label}>
              {formatMessage(sortMessages[sort])}
            </Text>
            {isSelected && <Icon name="check" size={18} color="accent" />}
          </Touchable>
        );
      })}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  title: {margin: spacing.xs, marginTop: spacing.sm},
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.xs,
  },
  divider: {borderTopWidth: 1, borderTopColor: colors.hairline},
  label: {flex: 1},
});
