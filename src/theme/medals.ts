import { fixedColors } from './tokens';

/** Gold, silver and bronze, for the podium's green hero. Text on them is `fixedColors.camera`. */
export const MEDAL_COLORS = [fixedColors.gold, '#E2E8F0', '#FDBA74'] as const;
