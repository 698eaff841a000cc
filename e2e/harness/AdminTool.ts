import { expect, type Locator, type Page } from '@playwright/test';
import type { DevApi } from '../../dev/api/startDevApi';
import { OPERATOR_USERNAME } from '../../dev/seed/seedOperator';

/** The admin tool's production build, served by the test's API. */
export class AdminTool {
  constructor(
    readonly page: Page,
    private readonly api: DevApi,
  ) {}

  async requestCode(username: string): Promise<void> {
    await this.page.goto(`${this.api.url}/admin`);
    await this.page.getByLabel('Username').fill(username);
    await this.pressButton('Send code');
    await expect(this.page.getByLabel('Code')).toBeVisible();
  }

  /** Enters the code of the latest mail. */
  async submitCode(): Promise<void> {
    await expect.poll(() => this.api.inbox[0]?.code).toBeTruthy();
    await this.page.getByLabel('Code').fill(this.api.inbox[0]!.code!);
    await this.pressButton('Sign in');
  }

  async signIn(): Promise<void> {
    await this.requestCode(OPERATOR_USERNAME);
    await this.submitCode();
    await expect(this.page.getByRole('heading', { name: 'Overview' })).toBeVisible();
  }

  async openPage(name: string): Promise<void> {
    await this.page.getByRole('navigation').getByRole('link', { name }).click();
    await expect(this.page.getByRole('heading', { name, level: 1 })).toBeVisible();
  }

  /** Presses a button, or a link that looks like one. */
  pressButton(name: string): Promise<void> {
    const options = { name, exact: true };
    return this.page.getByRole('button', options).or(this.page.getByRole('link', options)).click();
  }

  async selectOption(label: string, option: string | RegExp): Promise<void> {
    await this.page.getByRole('combobox', { name: label }).click();
    await this.page.getByRole('option', { name: option }).click();
  }

  getRow(text: string): Locator {
    return this.page.getByRole('row').filter({ hasText: text });
  }
}
