import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../components/icons/Icon';
import {Spinner} from '../../components/Spinner';
import {Text} from '../../components/Text';
import {centerContent, colors, radii, spacing} from '../../helpers/theme';

interface Props {
  icon: IconName;
  title: string;
  body: string;
}

/** Takes the position of the plan list when there are no plans to choose from. */
export const StatusCard = ({icon, title, body}: Props) => (
  <View style={styles.card}>
    <Icon name={icon} size={28} color="accent" />
    <Text variant="heading" style={styles.text}>
      {title}
    </Text>
    <Text color="textSecondary" style={styles.text}>
      {body}
    </Text>
  </View>
);

export const LoadingCard = () => (
  <View style={[styles.card, styles.loadingCard]}>
    <Spinner />
  </View>
);

const styles = StyleSheet.create({
  card: {
    ...centerContent,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.sheet,
  },
  // The height of three plan cards, so that the layout holds when they load.
  loadingCard: {height: 214},
  text: {textAlign: 'center'},
});
