import { Text, type TextProps } from 'react-native';

import { fixedColors, type Colors } from '@/theme/tokens';
import { typography, type TextVariant } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

export type TextColor = keyof Colors | keyof typeof fixedColors;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'center' | 'right';
}

const MAX_FONT_SCALE = 2;
/** With large text on, a font stops growing at this size so that words still fit a small phone. */
const MAX_SCALED_FONT_SIZE = 36;

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps) {
  const textColor = useTextColor(color);
  const fontScaleLimit = Math.min(
    MAX_FONT_SCALE,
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
