import {
  type FillGlyphMapType,
  IconFill,
  IconOutline,
  type OutlineGlyphMapType,
} from '@ant-design/icons-react-native';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {centerContent, colors} from '../../helpers/theme';
import {type Glyph, GLYPHS} from './glyphs';

type GlyphName = keyof typeof GLYPHS;

export type IconName = OutlineGlyphMapType | GlyphName;

interface Props {
  name: IconName;
  size?: number;
  color?: keyof typeof colors;
  /** Uses the filled Ant Design font, which has fewer glyphs. */
  isFilled?: boolean;
}

/** The stroke weight of the Ant Design outline font, in a 24×24 box. */
const STROKE_WIDTH = 1.7;

const isOwnGlyph = (name: IconName): name is GlyphName => name in GLYPHS;

const renderGlyph = (
  name: IconName,
  size: number,
  color: string,
  isFilled: boolean,
) => {
  if (isOwnGlyph(name)) {
    const {stroke, fill}: Glyph = GLYPHS[name];
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        {fill && <Path d={fill} fill={color} />}
        {stroke && (
          <Path
            d={stroke}
            fill="none"
            stroke={color}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    );
  }
  const fontProps = {size, color, allowFontScaling: false, selectable: false};
  return isFilled ? (
    <IconFill name={name as FillGlyphMapType} {...fontProps} />
  ) : (
    <IconOutline name={name} {...fontProps} />
  );
};

/** Decorative: the control that contains it carries the accessible name. */
export const Icon = ({
  name,
  size = 22,
  color = 'text',
  isFilled = false,
}: Props) => (
  <View aria-hidden style={[centerContent, {width: size, height: size}]}>
    {renderGlyph(name, size, colors[color], isFilled)}
  </View>
);
