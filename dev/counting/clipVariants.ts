/** ffmpeg filters that degrade a clip in ways that a phone's camera can. All are deterministic. */
export const CLIP_VARIANTS = {
  plain: [],
  mirrored: ['hflip'],
  '15-fps': ['fps=15'],
  'dropped-frames': ["select='gt(random(0),0.3)'"],
  'dim-noisy': [
    "lutyuv=y='16+(val-16)*0.45':u='128+(val-128)*0.45':v='128+(val-128)*0.45'",
    'noise=alls=10:allf=t',
  ],
  'small-portrait': [
    'scale=360:360:force_original_aspect_ratio=decrease:force_divisible_by=2',
    'pad=360:640:(ow-iw)/2:(oh-ih)*0.6:gray',
  ],
} as const satisfies Record<string, readonly string[]>;

export type ClipVariant = keyof typeof CLIP_VARIANTS;
