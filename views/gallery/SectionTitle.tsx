import {StyleSheet} from 'react-native';
import {Text} from '../../components/Text';
import {spacing} from '../../helpers/theme';

export const SectionTitle = ({title}: {title: string}) => (
  <Text
    role="heading"
    variant="overline"
    color="textSecondary"
    style={styles.title}>
    {title}
  </Text>
);

const styles = StyleSheet.create({
  title: {
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.screenMargin,
  },
});
