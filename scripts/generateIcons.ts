// Draws the app's icons and splash image into assets/images/.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';

import { fixedColors, gradients } from '@/theme/tokens';

interface IconOptions {
  sizePx: number;
  /** The background's corner radius in design units. Without it the background is transparent. */
  backgroundRadius?: number;
  mark?: { scale: number; chevronColor: string };
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const DESIGN_SIZE = 1024;
/** Launchers mask an adaptive icon; only the central circle of 66/108 of its width is safe. */
const ADAPTIVE_SCALE = 0.6;

const { accent, white } = fixedColors;

const ICONS: Record<string, IconOptions> = {
  icon: { sizePx: 1024, backgroundRadius: 0, mark: { scale: 1, chevronColor: accent } },
  'adaptive-background': { sizePx: 512, backgroundRadius: 0 },
  'adaptive-foreground': { sizePx: 512, mark: { scale: ADAPTIVE_SCALE, chevronColor: accent } },
  'adaptive-monochrome': { sizePx: 512, mark: { scale: ADAPTIVE_SCALE, chevronColor: white } },
  notification: { sizePx: 96, mark: { scale: 1.3, chevronColor: white } },
  // Android 12 masks the splash image with a circle.
  splash: { sizePx: 768, backgroundRadius: 512, mark: { scale: 0.9, chevronColor: accent } },
};

function drawBackground(context: SKRSContext2D, radius: number): void {
  const gradient = context.createLinearGradient(0, 0, 0, DESIGN_SIZE);
  gradient.addColorStop(0, gradients.primary[0]);
  gradient.addColorStop(1, gradients.primary[1]);
  context.fillStyle = gradient;
  context.beginPath();
  context.roundRect(0, 0, DESIGN_SIZE, DESIGN_SIZE, radius);
  context.fill();
}

/** An athlete at the top of a push-up, under a chevron that points up. */
function drawMark(context: SKRSContext2D, scale: number, chevronColor: string): void {
  const margin = (DESIGN_SIZE * (1 - scale)) / 2;
  context.translate(margin, margin);
  context.scale(scale, scale);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.lineWidth = 92;

  context.strokeStyle = chevronColor;
  context.stroke(new Path2D('M 252 402 L 368 286 L 484 402'));

  context.strokeStyle = white;
  context.stroke(new Path2D('M 196 738 L 632 546 L 632 738'));
  context.fillStyle = white;
  context.beginPath();
  context.arc(784, 478, 86, 0, 2 * Math.PI);
  context.fill();
}

for (const [name, { sizePx, backgroundRadius, mark }] of Object.entries(ICONS)) {
  const canvas = createCanvas(sizePx, sizePx);
  const context = canvas.getContext('2d');
  context.scale(sizePx / DESIGN_SIZE, sizePx / DESIGN_SIZE);
  if (backgroundRadius !== undefined) drawBackground(context, backgroundRadius);
  if (mark) drawMark(context, mark.scale, mark.chevronColor);
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), canvas.toBuffer('image/png'));
}
