import type {SkImage} from '@shopify/react-native-skia';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';
import {SliderHeader} from '../../components/editing/SliderHeader';
import {FocalDial} from '../../components/FocalDial';
import {MoodRow} from '../../components/MoodRow';
import {
  applyColor,
  applyLensChoice,
  type EditDraft,
  isFocalLengthAvailable,
  type LensChoice,
  requiresAccess,
} from '../../domain/editDraft';
import {getGuideRect} from '../../domain/focal';
import {MOODS} from '../../domain/moods';
import type {RenderParams} from '../../domain/renderParams';
import {spacing} from '../../helpers/theme';
import type {LiveState} from '../../helpers/useLiveState';
import {selectHasAdvancedAccess} from '../../store/access';
import {useAppSelector} from '../../store/hooks';
import {messages} from './messages';
import {RulerSlider} from './RulerSlider';

interface Props {
  image: SkImage;
  initialParams: RenderParams;
  draft: LiveState<EditDraft>;
  onSelectLocked(choice: LensChoice): void;
}

export const LensPanel = ({
  image,
  initialParams,
  draft,
  onSelectLocked,
}: Props) => {
  const label = useIntl().formatMessage(messages.intensity);
  const hasAccess = useAppSelector(selectHasAdvancedAccess);
  const {value, liveValue, setValue} = draft;
  const {focalMm, lensFocalMm, color} = value.params;
  const swatchImage = useDerivedValue<SkImage | null>(() => image);
  const liveIntensity = useDerivedValue(
    () => liveValue.get().params.color.moodIntensity,
  );

  const isLocked = (choice: LensChoice) =>
    !hasAccess && requiresAccess(choice, [initialParams, value.params]);
  const selectChoice = (choice: LensChoice) =>
    isLocked(choice)
      ? onSelectLocked(choice)
      : setValue(applyLensChoice(value, choice));
  const previewIntensity = (moodIntensity: number) => {
    'worklet';
    liveValue.set(applyColor(liveValue.get(), {moodIntensity}));
  };

  return (
    <>
      <FocalDial
        selectedFocalMm={focalMm}
        isLocked={mm => isLocked({kind: 'focal', focalMm: mm})}
        isDisabled={mm => !isFocalLengthAvailable(mm, initialParams)}
        onSelect={mm => selectChoice({kind: 'focal', focalMm: mm})}
      />
      <View style={styles.moods}>
        <MoodRow
          image={swatchImage}
          crop={getGuideRect(focalMm, lensFocalMm)}
          selectedMoodId={color.moodId}
          isLocked={moodId => isLocked({kind: 'mood', moodId})}
          onSelect={moodId => selectChoice({kind: 'mood', moodId})}
        />
      </View>
      <View style={styles.intensity}>
        <SliderHeader label={label} liveValue={liveIntensity} />
        <RulerSlider
          label={label}
          value={color.moodIntensity}
          liveValue={liveIntensity}
          min={0}
          max={100}
          defaultValue={MOODS[color.moodId].defaultIntensity}
          onDrag={previewIntensity}
          onChange={moodIntensity =>
            setValue(applyColor(value, {moodIntensity}))
          }
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  moods: {paddingHorizontal: spacing.sm, paddingVertical: spacing.sm},
  intensity: {paddingHorizontal: spacing.sm, paddingVertical: spacing.xs},
});
