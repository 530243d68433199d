import {useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';
import {colors, radii, spacing, textStyles} from '../../helpers/theme';
import {MAX_BODY_FONT_SCALE} from '../Text';
import {FieldError} from './FieldError';
import {FieldLabel} from './FieldLabel';

interface Props extends Pick<
  TextInputProps,
  'value' | 'onChangeText' | 'placeholder' | 'maxLength'
> {
  label: string;
  /** Shown beside the label, where the keyboard cannot cover it. */
  counter: string;
  error?: string;
}

export const TextArea = ({label, counter, error, ...inputProps}: Props) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <FieldLabel label={label} detail={counter} />
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          error !== undefined && styles.invalidFrame,
        ]}>
        <TextInput
          {...inputProps}
          multiline
          aria-label={label}
          cursorColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_BODY_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.card,
    backgroundColor: colors.sheet,
  },
  focusedFrame: {borderColor: colors.textSecondary},
  invalidFrame: {borderColor: colors.accent},
  input: {
    ...textStyles.body,
    // A fixed height keeps the field and its error above the keyboard of a small phone.
    height: 132,
    paddingHorizontal: spacing.lg - 1,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    color: colors.text,
    textAlignVertical: 'top',
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
