import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {FOCAL_LOOKS} from '../domain/focal';
import type {Rotation} from '../domain/geometry';
import {formatFocalLength} from '../helpers/format';
import {commonMessages} from '../helpers/messages';
import {useServices} from '../helpers/services';
import {centerContent, colors, radii, spacing} from '../helpers/theme';
import {Icon} from './icons/Icon';
import {Rotated} from './Rotated';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  selectedFocalMm: number;
  isLocked(focalMm: number): boolean;
  isDisabled?(focalMm: number): boolean;
  /** Also called for a locked chip and for the selected chip. */
  onSelect(focalMm: number): void;
  glyphRotation?: Rotation;
}

export const FocalDial = ({
  selectedFocalMm,
  isLocked,
  isDisabled,
  onSelect,
  glyphRotation = 0,
}: Props) => {
  const intl = useIntl();
  const {haptics} = useServices();

  return (
    <View style={styles.dial}>
      {FOCAL_LOOKS.map(({mm}) => {
        const isSelected = mm === selectedFocalMm;
        const hasLock = isLocked(mm);
        const idleColor = hasLock ? 'textSecondary' : 'text';
        const color = isSelected ? 'accent' : idleColor;
        return (
          <Touchable
            key={mm}
            aria-label={formatFocalLength(intl, mm)}
            aria-selected={isSelected}
            accessibilityHint={
              hasLock ? intl.formatMessage(commonMessages.locked) : undefined
            }
            disabled={isDisabled?.(mm)}
            onPress={() => {
              haptics.triggerTick();
              onSelect(mm);
            }}
            style={styles.stop}>
            <View style={[styles.tick, isSelected && styles.selectedTick]} />
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Rotated rotation={glyphRotation} style={styles.glyphs}>
                <Text
                  variant="number"
                  color={color}
                  style={!isSelected && styles.idleNumber}>
                  {intl.formatNumber(mm)}
                </Text>
                {hasLock && <Icon name="lockFilled" size={11} color={color} />}
              </Rotated>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  dial: {flexDirection: 'row', paddingHorizontal: spacing.md},
  stop: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 6,
  },
  tick: {width: 1, height: 6, backgroundColor: colors.raised},
  selectedTick: {width: 2, height: 10, backgroundColor: colors.accent},
  chip: {...centerContent, width: 54, height: 36, borderRadius: radii.round},
  selectedChip: {backgroundColor: colors.accentTint},
  glyphs: {flexDirection: 'row', alignItems: 'center', gap: 2},
  idleNumber: {fontSize: 16},
});
