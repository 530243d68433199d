import {useIntl} from 'react-intl';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FocalDial} from '../../../components/FocalDial';
import {isNeutralColor} from '../../../domain/color';
import {useServices} from '../../../helpers/services';
import {spacing} from '../../../helpers/theme';
import {messages} from '../messages';
import type {CameraDevice} from '../useCameraDevice';
import type {Look} from '../useLook';
import type {Shutter} from '../useShutter';
import {GalleryButton} from './GalleryButton';
import {GlyphButton} from './GlyphButton';
import {ModeSwitch} from './ModeSwitch';
import {ShutterButton} from './ShutterButton';

interface Props {
  device: CameraDevice;
  look: Look;
  shutter: Shutter;
  onLayout(event: LayoutChangeEvent): void;
}

export const BottomControls = ({device, look, shutter, onLayout}: Props) => {
  const {formatMessage} = useIntl();
  const {camera} = useServices();
  const insets = useSafeAreaInsets();
  const {isRecording} = shutter;
  const isLookDisabled = isRecording || device.hasProblem;
  // After an error, the other camera or mode may still start.
  const canReconfigure =
    !isRecording && (!device.hasProblem || device.state === 'error');
  const hasColor = !isNeutralColor(look.color);
  const recordingStyle = isRecording && styles.invisible;

  return (
    <View onLayout={onLayout} style={{paddingBottom: insets.bottom}}>
      <FocalDial
        selectedFocalMm={look.focalMm}
        isLocked={look.isFocalLocked}
        isDisabled={() => isLookDisabled}
        onSelect={look.selectFocalLength}
        glyphRotation={camera.useGlyphRotation()}
      />
      <View style={styles.shutterRow}>
        <View style={[styles.side, recordingStyle]}>
          <GalleryButton isDisabled={isRecording} />
        </View>
        <ShutterButton mode={device.mode} shutter={shutter} />
        <View style={[styles.side, styles.endSide, recordingStyle]}>
          <GlyphButton
            icon="colorCircles"
            color={hasColor ? 'accent' : 'text'}
            background={hasColor ? 'accentTint' : 'control'}
            label={formatMessage(messages.color)}
            aria-selected={hasColor}
            disabled={isLookDisabled}
            onPress={() => look.selectColorTab('mood')}
            style={styles.roundButton}
          />
          {device.lens?.canFlip !== false && (
            <GlyphButton
              icon="sync"
              background="control"
              label={formatMessage(messages.flip)}
              disabled={!canReconfigure}
              onPress={device.flip}
              style={styles.roundButton}
            />
          )}
        </View>
      </View>
      <View style={recordingStyle}>
        <ModeSwitch
          selectedMode={device.mode}
          isDisabled={!canReconfigure}
          onSelect={device.selectMode}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  shutterRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 11,
    paddingHorizontal: spacing.xl,
  },
  side: {flex: 1, flexDirection: 'row', gap: spacing.sm},
  endSide: {justifyContent: 'flex-end'},
  roundButton: {width: 48, height: 48},
  invisible: {opacity: 0},
});
