import { Text, type TextProps } from 'react-native';

import { fixedColors, type Colors } from '@/theme/tokens';
import { typography, type TextVariant } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

export type TextColor = keyof Colors | keyof typeof fixedColors;

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'center' | 'right';
}

const MAX_FONT_MULTIPLIER = 2;
/** With large text on, a font stops growing at this size so that words still fit a small phone. */
const MAX_SCALED_FONT_SIZE = 36;

export function ThemedText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: ThemedTextProps) {
  const textColor = useTextColor(color);
  const fontScaleLimit = Math.min(
    MAX_FONT_MULTIPLIER,
    MAX_SCALED_FONT_SIZE / typography[variant].fontSize,
  );
  return (
    <Text
      maxFontSizeMultiplier={Math.max(1, fontScaleLimit)}
      style={[typography[variant], { color: textColor, textAlign: align }, style]}
      {...props}
    />
  );
}

export function useTextColor(color: TextColor): string {
  const colors = useColors();
  return isFixedColor(color) ? fixedColors[color] : colors[color];
}

function isFixedColor(color: TextColor): color is keyof typeof fixedColors {
  return color in fixedColors;
}
