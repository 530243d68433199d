import {StyleSheet, View} from 'react-native';
import {fillParent} from '../../helpers/theme';
import {useObservable} from '../useObservable';
import {CropperScreen} from './imageCropper.fake';
import type {PreviewDevice} from './previewDevice';

/** Draws the navigator's stack. Covered screens stay mounted, as they do on a phone. */
export const PhoneFrame = ({device}: {device: PreviewDevice}) => {
  const stack = useObservable(device.navigator.stack);
  const {frame, insets} = useObservable(device.display.metrics);
  const fontScale = useObservable(device.fontScale);
  const cropSession = useObservable(device.imageCropper.session);
  const phoneStyle = {
    width: frame.width,
    height: frame.height,
    textSizeAdjust: `${fontScale * 100}%`,
  };

  return (
    <main className="phone" style={phoneStyle}>
      {stack.map(({Screen, screenId, params}, index) => (
        <div
          key={screenId}
          className="screen"
          inert={index < stack.length - 1 || cropSession !== null}>
          <View style={styles.screen}>
            <Screen screenId={screenId} params={params} />
          </View>
        </div>
      ))}
      {cropSession && (
        <div className="screen">
          <device.SafeAreaProvider>
            <CropperScreen {...cropSession} />
          </device.SafeAreaProvider>
        </div>
      )}
      {insets.top > 40 && (
        <div className="notch" style={{top: insets.top - 38}} />
      )}
      <div className="home-indicator" />
    </main>
  );
};

const styles = StyleSheet.create({screen: fillParent});
