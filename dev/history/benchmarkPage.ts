import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Browser, Locator, Page } from '@playwright/test';

const EXPORT_DIRECTORY = path.join(__dirname, '../dist');
/** MMKV's browser build prefixes each key with its instance id. */
const KEY_PREFIX = 'upcount\\';

/** Replaces `localStorage`, whose 5 MB quota is too small, with an object in memory. */
function createStorageScript(entries: ReadonlyMap<string, string>): string {
  const items = Object.fromEntries([...entries].map(([key, value]) => [KEY_PREFIX + key, value]));
  return `
    const methods = {
      getItem(key) { return this[key] ?? null; },
      setItem(key, value) { this[key] = value; },
      removeItem(key) { delete this[key]; },
    };
    const storage = Object.assign(Object.create(methods), ${JSON.stringify(items)});
    Object.defineProperty(window, 'localStorage', { value: storage });
    performance.mark('storage-ready');`;
}

/** Creates a phone-sized page that serves the exported browser app on the given stored entries. */
export async function createBenchmarkPage(browser: Browser, entries: ReadonlyMap<string, string>) {
  const page = await browser.newPage({
    baseURL: 'http://127.0.0.1',
    viewport: { width: 390, height: 844 },
  });
  await page.route('**/*', (route) => {
    const { pathname } = new URL(route.request().url());
    const filePath = path.join(
      EXPORT_DIRECTORY,
      route.request().isNavigationRequest() ? 'index.html' : pathname,
    );
    return existsSync(filePath) ? route.fulfill({ path: filePath }) : route.abort();
  });
  await page.addInitScript(createStorageScript(entries));
  return page;
}

/** Returns the milliseconds from the start of the page load until `readySelector` matches. */
export async function measureLoad(page: Page, readySelector: string): Promise<number> {
  await page.goto('/', { waitUntil: 'commit' });
  const duration = await page.waitForFunction(
    (selector) =>
      document.querySelector(selector) ? performance.measure('load', 'storage-ready').duration : 0,
    readySelector,
    { polling: 5 },
  );
  return duration.jsonValue();
}

/** Returns the milliseconds from a click on `control` until `resultSelector` is laid out. */
export async function measureClick(control: Locator, resultSelector: string): Promise<number> {
  await control.click({ trial: true });
  return control.evaluate(async (element: HTMLElement, selector) => {
    await new Promise((resolve) => requestIdleCallback(resolve));
    const startMs = performance.now();
    element.click();
    while (!document.querySelector<HTMLElement>(selector)?.offsetHeight) {
      if (performance.now() - startMs > 30_000)
        throw new Error(`Timed out waiting for ${selector}`);
      await new Promise((resolve) => setTimeout(resolve));
    }
    return performance.now() - startMs;
  }, resultSelector);
}
