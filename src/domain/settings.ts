import { z } from 'zod';

/** The values that the daily goal steps through. */
export const DAILY_GOALS = [
  5, 10, 15, 20, 25, 30, 40, 50, 60, 75, 100, 125, 150, 200, 250, 300, 400, 500,
];

export const settingsSchema = z.object({
  isOnboarded: z.boolean(),
  cameraFacing: z.enum(['front', 'back']),
  soundMode: z.enum(['voice', 'beeps', 'silent']),
  /** Whether free workouts count knee push-ups. */
  isKneeMode: z.boolean(),
  dailyGoal: z.int().positive(),
  reminder: z.object({
    isEnabled: z.boolean(),
    hour: z.int().min(0).max(23),
    minute: z.int().min(0).max(59),
  }),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SoundMode = Settings['soundMode'];

export const DEFAULT_SETTINGS: Settings = {
  isOnboarded: false,
  cameraFacing: 'front',
  soundMode: 'voice',
  isKneeMode: false,
  dailyGoal: 20,
  reminder: { isEnabled: false, hour: 18, minute: 0 },
};
