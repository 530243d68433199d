import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {FormSection} from '../../components/forms/FormSection';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {Text} from '../../components/Text';
import {type Diagnostics, pickDiagnostics} from '../../domain/feedback';
import {useServices} from '../../helpers/services';
import {spacing} from '../../helpers/theme';
import {diagnosticMessages, messages} from './messages';

interface Props {
  isIncluded: boolean;
  onChange(isIncluded: boolean): void;
}

export const DiagnosticsSection = ({isIncluded, onChange}: Props) => {
  const {formatMessage} = useIntl();
  const diagnostics = pickDiagnostics(useServices().appInfo);
  const fields = Object.keys(diagnostics) as (keyof Diagnostics)[];
  return (
    <FormSection title={formatMessage(messages.diagnostics)}>
      <SwitchRow
        title={formatMessage(messages.includeDiagnostics)}
        description={formatMessage(messages.diagnosticsDescription)}
        value={isIncluded}
        onChange={onChange}
      />
      {isIncluded && (
        <View style={styles.list}>
          {fields.map(field => (
            <View key={field} accessible style={styles.row}>
              <Text variant="caption" color="textSecondary">
                {formatMessage(diagnosticMessages[field])}
              </Text>
              <Text variant="caption" style={styles.value}>
                {diagnostics[field]}
              </Text>
            </View>
          ))}
        </View>
      )}
    </FormSection>
  );
};

const styles = StyleSheet.create({
  list: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  row: {flexDirection: 'row', gap: spacing.lg},
  value: {flex: 1, textAlign: 'right'},
});
