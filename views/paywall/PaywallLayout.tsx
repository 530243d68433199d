import type {PropsWithChildren, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../components/IconButton';
import {Icon} from '../../components/icons/Icon';
import {LensComparison} from '../../components/LensComparison';
import {Text} from '../../components/Text';
import {commonMessages} from '../../helpers/messages';
import {useScreen} from '../../helpers/screen';
import {spacing} from '../../helpers/theme';
import {useIsShortScreen} from '../../helpers/useIsShortScreen';
import {messages} from './messages';

const BENEFITS = [
  messages.focalBenefit,
  messages.colorBenefit,
  messages.extrasBenefit,
];

interface Props extends PropsWithChildren {
  title: string;
  /** Stays at the bottom while the rest scrolls. */
  footer: ReactNode;
}

export const PaywallLayout = ({title, footer, children}: Props) => {
  const {formatMessage} = useIntl();
  const insets = useSafeAreaInsets();
  const {close} = useScreen();
  const isShortScreen = useIsShortScreen();
  return (
    <>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={[styles.hero, {minHeight: insets.top + 96}]}>
          <LensComparison />
        </View>
        <View style={styles.body}>
          <Text role="heading" variant={isShortScreen ? 'title' : 'hero'}>
            {title}
          </Text>
          <View style={styles.benefits}>
            {BENEFITS.map(benefit => (
              <View key={benefit.id} style={styles.benefit}>
                <Icon name="check" size={16} color="accent" />
                <Text style={styles.benefitText}>{formatMessage(benefit)}</Text>
              </View>
            ))}
          </View>
          {children}
        </View>
      </ScrollView>
      <View style={[styles.footer, {paddingBottom: insets.bottom}]}>
        {footer}
      </View>
      <IconButton
        icon="close"
        label={formatMessage(commonMessages.close)}
        background="scrim"
        onPress={close}
        style={[styles.closeButton, {top: insets.top + spacing.xs}]}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  hero: {flexGrow: 1},
  body: {gap: spacing.md, paddingHorizontal: spacing.screenMargin},
  benefits: {gap: spacing.xs, marginBottom: spacing.xs},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  benefitText: {flex: 1},
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screenMargin,
  },
  closeButton: {position: 'absolute', left: spacing.md},
});
