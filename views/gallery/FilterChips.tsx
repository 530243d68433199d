import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../components/Chip';
import {GALLERY_FILTERS} from '../../domain/gallery';
import {spacing} from '../../helpers/theme';
import {selectFilter, setFilter} from '../../store/gallery';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {filterMessages} from './messages';

export const FilterChips = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const selectedFilter = useAppSelector(selectFilter);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}>
      {GALLERY_FILTERS.map(filter => (
        <Chip
          key={filter}
          label={formatMessage(filterMessages[filter])}
          isSelected={filter === selectedFilter}
          onPress={() => dispatch(setFilter(filter))}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, flexShrink: 0},
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: spacing.xs,
  },
});
