import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';

import type { PoseFrame } from '@/domain/pose';
import type { SessionRecord } from '@/domain/session';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

import type { DevSettings } from '../../../dev/browser/devSettings';

interface OpenOptions {
  path?: string;
  settings?: Partial<Settings>;
  devSettings?: Partial<DevSettings>;
}

/** Printed by Chromium itself, for a missing GPU and for requests that fail or are refused. */
const BROWSER_MESSAGE_PATTERN =
  /GL Driver Message|software WebGL|No available adapters|Failed to load resource/;

/** Drives the app in one page: what a user does, and what the phone does to the app. */
export class AppDriver {
  readonly consoleProblems: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.consoleProblems.push(error.message));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !BROWSER_MESSAGE_PATTERN.test(message.text())) {
        this.consoleProblems.push(message.text());
      }
    });
  }

  /** Opens the app past onboarding, with the camera allowed and scripted, unless overridden. */
  async open({ path = '/', settings, devSettings }: OpenOptions = {}) {
    const initialEntries = {
      'upcount\\settings': {
        version: 1,
        data: { ...DEFAULT_SETTINGS, isOnboarded: true, ...settings },
      },
      'upcount-dev': {
        version: 0,
        state: { source: 'poses', cameraPermission: 'granted', ...devSettings },
      },
    };
    await this.page.addInitScript((entries) => {
      for (const [key, value] of Object.entries(entries)) {
        if (localStorage.getItem(key) === null) localStorage.setItem(key, JSON.stringify(value));
      }
    }, initialEntries);
    await this.restart(path);
  }

  /** Kills the app and starts it again on the same storage. */
  async restart(path = '/') {
    await this.page.goto(path);
    await this.page.waitForFunction(() => window.upcountDev);
  }

  async tapButton(name: string | RegExp) {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async tapDialogButton(name: string) {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async openTab(name: 'Home' | 'Stats' | 'Leaderboard' | 'Profile') {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Visible text only: screens lower in the stack stay in the document. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async expectMetric(label: string, value: string) {
    const name = `${label}: ${value}`;
    await expect(this.page.getByRole('group', { name, exact: true })).toBeVisible();
  }

  async seedSessions(records: SessionRecord[]) {
    await this.page.evaluate(
      (value) => window.upcountDev.app.sessionRepository.saveRecords(value),
      records,
    );
  }

  async feedPoses(frames: PoseFrame[]) {
    await this.page.evaluate(
      (json) => window.upcountDev.feedPoses(JSON.parse(json)),
      JSON.stringify(frames),
    );
  }

  /** Lets time pass with no camera frames. */
  async advanceTime(durationMs: number) {
    await this.page.evaluate((value) => window.upcountDev.advanceScriptedTime(value), durationMs);
  }

  async updateDevSettings(patch: Partial<DevSettings>) {
    await this.page.evaluate((value) => window.upcountDev.devSettings.setState(value), patch);
  }

  async setAppState(appState: 'foreground' | 'background') {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      appState === 'foreground' ? 'visible' : 'hidden',
    );
  }

  readDeviceLog() {
    return this.page.evaluate(() => window.upcountDev.deviceLog);
  }

  async expectAccessible() {
    const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => ({ id, elements: nodes.map((node) => node.html) }));
    expect(seriousViolations).toEqual([]);
    expect(await this.listUndersizedControls()).toEqual([]);
  }

  private listUndersizedControls() {
    return this.page
      .locator('[role=button], [role=tab], [role=switch], input')
      .filter({ visible: true })
      .evaluateAll((controls) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
          .map((control) => control.ariaLabel ?? control.textContent),
      );
  }
}

/** Every test also fails if the app prints a warning or an error. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const app = new AppDriver(page);
    await runTest(app);
    expect(app.consoleProblems).toEqual([]);
  },
});

export { expect };
