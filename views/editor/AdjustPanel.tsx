import {useState} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';
import {applyEdits, type EditDraft} from '../../domain/editDraft';
import {ADJUSTMENT_NAMES, type AdjustmentName} from '../../domain/edits';
import {spacing} from '../../helpers/theme';
import type {LiveState} from '../../helpers/useLiveState';
import {AdjustmentButton} from './AdjustmentButton';
import {adjustmentMessages} from './messages';
import {RulerSlider} from './RulerSlider';

interface Props {
  draft: LiveState<EditDraft>;
}

export const AdjustPanel = ({draft}: Props) => {
  const {formatMessage} = useIntl();
  const {value, liveValue, setValue} = draft;
  const [selectedName, setSelectedName] =
    useState<AdjustmentName>('brightness');
  const liveAmount = useDerivedValue(
    () => liveValue.get().params.edits[selectedName],
  );

  const previewAmount = (amount: number) => {
    'worklet';
    liveValue.set(applyEdits(liveValue.get(), {[selectedName]: amount}));
  };
  const setAmount = (name: AdjustmentName, amount: number) =>
    setValue(applyEdits(value, {[name]: amount}));

  return (
    <>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.buttons}>
        {ADJUSTMENT_NAMES.map(name => (
          <AdjustmentButton
            key={name}
            name={name}
            amount={value.params.edits[name]}
            liveDraft={liveValue}
            isSelected={name === selectedName}
            onSelect={() => setSelectedName(name)}
            onReset={() => setAmount(name, 0)}
          />
        ))}
      </ScrollView>
      <View style={styles.slider}>
        <RulerSlider
          label={formatMessage(adjustmentMessages[selectedName])}
          value={value.params.edits[selectedName]}
          liveValue={liveAmount}
          min={-100}
          max={100}
          defaultValue={0}
          onDrag={previewAmount}
          onChange={amount => setAmount(selectedName, amount)}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  list: {flexGrow: 0},
  buttons: {paddingHorizontal: spacing.md, paddingTop: spacing.sm},
  slider: {paddingHorizontal: spacing.sm},
});
