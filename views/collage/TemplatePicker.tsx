import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {getCellRect} from '../../domain/collage';
import {
  getCollageTemplates,
  type CollageTemplate,
} from '../../domain/collageTemplates';
import {getRectStyle} from '../../helpers/rectStyle';
import {centerContent, colors, radii, spacing} from '../../helpers/theme';
import {messages, templateMessages} from './messages';

interface Props {
  selectedTemplate: CollageTemplate;
  onSelect(template: CollageTemplate): void;
}

const DIAGRAM_SIZE = {width: 42, height: 42};
const DIAGRAM_GAP = 2;
const DIAGRAM_COLOR = '#74747A';

export const TemplatePicker = ({selectedTemplate, onSelect}: Props) => {
  const {formatMessage} = useIntl();
  return (
    <View style={styles.section}>
      <Text variant="overline" color="textSecondary">
        {formatMessage(messages.layout)}
      </Text>
      <View role="radiogroup" style={styles.row}>
        {getCollageTemplates(selectedTemplate.cells.length).map(template => {
          const isSelected = template.id === selectedTemplate.id;
          return (
            <Touchable
              key={template.id}
              role="radio"
              aria-label={formatMessage(templateMessages[template.id])}
              aria-checked={isSelected}
              onPress={() => onSelect(template)}
              style={[styles.button, isSelected && styles.selectedButton]}>
              <View style={DIAGRAM_SIZE}>
                {template.cells.map((cell, index) => (
                  <View
                    key={index}
                    style={[
                      getRectStyle(
                        getCellRect(cell, DIAGRAM_SIZE, DIAGRAM_GAP),
                      ),
                      styles.cell,
                      isSelected && styles.selectedCell,
                    ]}
                  />
                ))}
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  section: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    marginHorizontal: spacing.screenMargin,
  },
  row: {flexDirection: 'row', gap: spacing.md},
  button: {
    ...centerContent,
    width: 60,
    height: 60,
    borderWidth: 2,
    borderColor: colors.control,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.control,
  },
  selectedButton: {borderColor: colors.accent},
  cell: {borderRadius: 2, backgroundColor: DIAGRAM_COLOR},
  selectedCell: {backgroundColor: colors.accent},
});
