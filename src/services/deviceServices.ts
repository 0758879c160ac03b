import type { ComponentType } from 'react';

import type { Tone } from '@/domain/coaching/cues';
import type { KeyValueStorage } from '@/lib/storage';

import type { PoseCamera } from './poseCamera';

export type Unsubscribe = () => void;

export interface Clock {
  /** Epoch milliseconds. This jumps when the user or the network sets the time. */
  getWallTimeMs(): number;
  /** Milliseconds from an arbitrary origin. This never jumps. */
  getMonotonicTimeMs(): number;
}

/** iOS's `inactive` state (a banner, Control Centre) is neither foreground nor background. */
export interface SystemEvents {
  onForeground(listener: () => void): Unsubscribe;
  onBackground(listener: () => void): Unsubscribe;
  onReconnect(listener: () => void): Unsubscribe;
}

export type { Tone };

/** Sound is heard with the silent switch on, and mixes with other apps' music. Nothing throws. */
export interface FeedbackOutput {
  /** Replaces any speech in progress. */
  speak(text: string): void;
  stopSpeaking(): void;
  playTone(tone: Tone): void;
  vibrate(pattern: 'tap' | 'rep' | 'success'): void;
}

export interface Display {
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): Unsubscribe;
  /** Lets the interface rotate until the returned function locks it to portrait again. */
  allowRotation(): Unsubscribe;
}

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface Reminder {
  date: Date;
  title: string;
  body: string;
}

export interface ReminderScheduler {
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Replaces every scheduled reminder. Calls take effect in the order that they are made. */
  replaceReminders(reminders: readonly Reminder[]): Promise<void>;
}

export interface TimePickerProps {
  accessibilityLabel: string;
  hour: number;
  minute: number;
  onChange: (time: { hour: number; minute: number }) => void;
}

/** What the app needs from the device. Each entry point supplies its own implementation. */
export interface DeviceServices {
  storage: KeyValueStorage;
  clock: Clock;
  systemEvents: SystemEvents;
  camera: PoseCamera;
  feedback: FeedbackOutput;
  display: Display;
  reminders: ReminderScheduler;
  /** A compact control that shows a time of day and opens the platform's picker. */
  TimePicker: ComponentType<TimePickerProps>;
  createUuid(): string;
  openSystemSettings(): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
}
