import {useImage} from '@shopify/react-native-skia';
import {StyleSheet, View} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';
import sampleImageSource from '../../../assets/images/paint_brushes.jpg';
import {MoodRow} from '../../../components/MoodRow';
import {spacing} from '../../../helpers/theme';
import type {LiveColor} from '../useLiveColor';
import type {Look} from '../useLook';

interface Props {
  look: Look;
  liveColor: LiveColor;
}

/** The moods on what is inside the guide, or on a sample photo when the camera delivers no frames. */
export const LiveMoodRow = ({look, liveColor}: Props) => {
  const {frame, isUnavailable} = liveColor;
  const sampleImage = useImage(isUnavailable ? sampleImageSource : null);
  const image = useDerivedValue(() => sampleImage ?? frame.get());

  return (
    <View style={styles.row}>
      <MoodRow
        image={image}
        crop={isUnavailable ? undefined : look.guideRect}
        selectedMoodId={look.color.moodId}
        isLocked={look.isMoodLocked}
        onSelect={look.selectMood}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {marginHorizontal: -spacing.sm},
});
