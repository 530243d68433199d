import {useIntl} from 'react-intl';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Sheet} from '../../../components/Sheet';
import {
  type ColorSettings,
  NEUTRAL_COLOR,
  TONE_RANGES,
} from '../../../domain/color';
import {spacing} from '../../../helpers/theme';
import {useIsShortScreen} from '../../../helpers/useIsShortScreen';
import {useAppDispatch} from '../../../store/hooks';
import {updateSettings} from '../../../store/settings';
import {messages} from '../messages';
import type {LiveColor} from '../useLiveColor';
import type {ColorTab, Look} from '../useLook';
import {IntensityKnob} from './IntensityKnob';
import {LiveMoodRow} from './LiveMoodRow';
import {TintWheel} from './TintWheel';

const KNOB_SIZES = {short: 104, regular: 132};
const MOOD_ROW_HEIGHT = 80;
const MAX_WHEEL_SIZE = 112;

interface Props {
  look: Look;
  liveColor: LiveColor;
  onLayout(event: LayoutChangeEvent): void;
}

export const ColorPanel = ({look, liveColor, onLayout}: Props) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {width} = useSafeAreaFrame();
  const knobSize = useIsShortScreen() ? KNOB_SIZES.short : KNOB_SIZES.regular;
  const wheelSize = Math.min(
    MAX_WHEEL_SIZE,
    Math.floor((width - 4 * spacing.lg) / TONE_RANGES.length),
  );

  const commitColor = (color: ColorSettings) => dispatch(updateSettings(color));
  const controlProps = {
    color: look.color,
    liveColor: liveColor.color,
    onCommit: commitColor,
  };

  return (
    <Sheet
      label={formatMessage(messages.color)}
      backdrop="clear"
      onClose={() => look.selectColorTab(null)}
      onLayout={onLayout}>
      {liveColor.isUnavailable && (
        <Banner
          icon="info-circle"
          text={formatMessage(messages.liveColorWarning)}
        />
      )}
      <View style={styles.header}>
        <SegmentedControl<ColorTab>
          segments={[
            {value: 'mood', label: formatMessage(messages.mood)},
            {
              value: 'grade',
              label: formatMessage(messages.grade),
              isLocked: look.isGradeLocked,
            },
          ]}
          selectedValue={look.colorTab ?? 'mood'}
          onSelect={look.selectColorTab}
        />
        <Button
          isCompact
          variant="link"
          label={formatMessage(messages.resetColor)}
          onPress={() => commitColor(NEUTRAL_COLOR)}
          style={styles.reset}
        />
      </View>
      {/* Both tabs have one height, so that the viewfinder holds still between them. */}
      <View style={[styles.tab, {minHeight: MOOD_ROW_HEIGHT + knobSize}]}>
        {look.colorTab === 'grade' ? (
          <View style={styles.wheels}>
            {TONE_RANGES.map(range => (
              <TintWheel
                key={range}
                range={range}
                size={wheelSize}
                {...controlProps}
              />
            ))}
          </View>
        ) : (
          <>
            <LiveMoodRow look={look} liveColor={liveColor} />
            <IntensityKnob size={knobSize} {...controlProps} />
          </>
        )}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
  reset: {flexShrink: 1, marginRight: -spacing.sm},
  tab: {justifyContent: 'center', gap: 6},
  wheels: {flexDirection: 'row', justifyContent: 'space-between'},
});
