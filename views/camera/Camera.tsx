import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {ScreenContent} from '../../components/ScreenContent';
import {UnlockSheet} from '../../components/unlock/UnlockSheet';
import {useScreen} from '../../helpers/screen';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {useAppDispatch} from '../../store/hooks';
import {refreshStorage} from '../../store/library/storageThunks';
import {CameraBanner} from './CameraBanner';
import {CameraProblem} from './CameraProblem';
import {ColorPanel} from './color/ColorPanel';
import {BottomControls} from './controls/BottomControls';
import {TopControls} from './controls/TopControls';
import {useCameraDevice} from './useCameraDevice';
import {useLiveColor} from './useLiveColor';
import {useLook} from './useLook';
import {useShutter} from './useShutter';
import {Viewfinder} from './viewfinder/Viewfinder';

export const Camera = () => {
  const dispatch = useAppDispatch();
  const {isVisible} = useScreen();
  const device = useCameraDevice();
  const look = useLook(device.lens?.lensFocalMm);
  const liveColor = useLiveColor(device, look);
  const shutter = useShutter(device);
  const controlsLayout = useLayoutSize();
  const sheetLayout = useLayoutSize();
  const bannerLayout = useLayoutSize();

  useEffect(() => {
    if (isVisible) {
      dispatch(refreshStorage());
    }
  }, [dispatch, isVisible]);

  const {colorTab, unlockFeature} = look;
  const isSheetOpen = colorTab !== null || unlockFeature !== null;
  const coveredHeight =
    isSheetOpen && sheetLayout.size && controlsLayout.size
      ? sheetLayout.size.height -
        controlsLayout.size.height -
        (bannerLayout.size?.height ?? 0)
      : 0;

  return (
    <>
      <ScreenContent isCovered={isSheetOpen}>
        <TopControls
          device={device}
          isRecording={shutter.isRecording}
          onUnlockPress={() => look.setUnlockFeature({kind: 'all'})}
        />
        <View style={styles.fill}>
          <View style={styles.fill}>
            {device.hasPermission && (
              <Viewfinder
                device={device}
                look={look}
                liveColor={liveColor}
                blinkOpacity={shutter.blinkOpacity}
                coveredHeight={coveredHeight}
              />
            )}
          </View>
          <View onLayout={bannerLayout.onLayout}>
            <CameraBanner
              isHidden={isSheetOpen || shutter.isRecording || device.hasProblem}
              isVideoSilent={device.mode === 'video' && !device.hasAudio}
              isLiveColorUnavailable={liveColor.isUnavailable}
            />
          </View>
          <CameraProblem state={device.state} onRetry={device.retry} />
        </View>
        <BottomControls
          device={device}
          look={look}
          shutter={shutter}
          onLayout={controlsLayout.onLayout}
        />
      </ScreenContent>
      {colorTab && !unlockFeature && (
        <ColorPanel
          look={look}
          liveColor={liveColor}
          onLayout={sheetLayout.onLayout}
        />
      )}
      {unlockFeature && (
        <UnlockSheet
          feature={unlockFeature}
          onUnlock={() => look.applyFeature(unlockFeature)}
          onClose={() => look.setUnlockFeature(null)}
          onLayout={sheetLayout.onLayout}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});
