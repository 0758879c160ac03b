import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import type { RewardDefinition } from '@/domain/history/rewards';
import {
  BADGE_ARTWORK,
  BADGE_OUTLINES,
  BADGE_VIEW_SIZE,
  type BadgePalette,
} from '@/theme/badgeArtwork';
import { fixedColors } from '@/theme/tokens';
import { typography } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

const CENTER = BADGE_VIEW_SIZE / 2;
const FACE_TRANSFORM = `translate(${CENTER} ${CENTER}) scale(0.88) translate(${-CENTER} ${-CENTER})`;

interface RewardBadgeProps {
  reward: RewardDefinition;
  size: number;
  isLocked?: boolean;
}

/** Decorative: the caller shows the reward's title beside it. */
export function RewardBadge({ reward, size, isLocked = false }: RewardBadgeProps) {
  const colors = useColors();
  const gradientId = useId();
  const { caption, palette, fillPath, strokePath } = BADGE_ARTWORK[reward.code];
  const lockedPalette: BadgePalette = {
    light: colors.page,
    dark: colors.track,
    rim: colors.border,
  };
  const { light, dark, rim } = isLocked ? lockedPalette : palette;
  const emblemColor = isLocked ? colors.outline : fixedColors.white;
  const outline = BADGE_OUTLINES[reward.metric];

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${BADGE_VIEW_SIZE} ${BADGE_VIEW_SIZE}`}>
        <Defs>
          <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.7" y2="0.8">
            <Stop offset="0" stopColor={light} />
            <Stop offset="1" stopColor={dark} />
          </LinearGradient>
        </Defs>
        <Path d={outline} fill={rim} />
        <Path
          d={outline}
          transform={FACE_TRANSFORM}
          fill={`url(#${gradientId})`}
          stroke={fixedColors.highlight}
          strokeWidth={3}
        />
        {fillPath !== undefined && <Path d={fillPath} fill={emblemColor} fillRule="evenodd" />}
        {strokePath !== undefined && (
          <Path
            d={strokePath}
            fill="none"
            stroke={emblemColor}
            strokeWidth={4.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
        <Text
          x={CENTER}
          y={73}
          textAnchor="middle"
          fontFamily={typography.heading.fontFamily}
          fontSize={19}
          fill={emblemColor}
        >
          {caption}
        </Text>
      </Svg>
    </View>
  );
}
