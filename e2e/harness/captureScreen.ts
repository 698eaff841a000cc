import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

const STABILITY_INTERVAL_MS = 200;
const MAX_SCREENSHOT_COUNT = 6;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** These concern the browser's page and keyboard, which a phone does not have. */
const BROWSER_ONLY_RULES = ['document-title', 'meta-viewport', 'scrollable-region-focusable'];

/** Waits for two equal screenshots in a row. An endless animation yields the last one taken. */
async function takeStableScreenshot(page: Page, element?: Locator): Promise<Buffer> {
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  let screenshot: Buffer = Buffer.alloc(0);
  for (let count = 0; count < MAX_SCREENSHOT_COUNT; count += 1) {
    await page.waitForTimeout(STABILITY_INTERVAL_MS);
    const previousScreenshot = screenshot;
    screenshot = await (element ?? page).screenshot({
      style: '.panel-toggle::before { display: none }',
    });
    if (screenshot.equals(previousScreenshot)) break;
  }
  return screenshot;
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .exclude('.panel-drawer')
    .exclude('.system-bar')
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => {
      const element = html.replace(/ (class|style)="[^"]*"/g, '');
      return `${id}: ${element} ${failureSummary?.replace(/\s+/g, ' ')}`;
    }),
  );
}

/** Writes a PNG and checks the screen with axe. A violation fails the test at its end. */
export async function captureScreen(
  page: Page,
  outputFile: string,
  element?: Locator,
): Promise<void> {
  await mkdir(path.dirname(outputFile), { recursive: true });
  await writeFile(outputFile, await takeStableScreenshot(page, element));
  if (process.env.CAPTURE_SKIP_AXE) return;
  const violations = await findAccessibilityViolations(page);
  expect.soft(violations, `axe violations in ${path.basename(outputFile)}`).toEqual([]);
}
