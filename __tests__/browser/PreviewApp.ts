import type { Locator, Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

// Longer than the interval in which the app treats a tap on 次へ as part of a double tap.
const DOUBLE_TAP_WAIT_MS = 500;

/** Drives the browser preview as a user would. */
export class PreviewApp {
  constructor(readonly page: Page) {}

  async launch(): Promise<void> {
    await this.page.goto('/');
  }

  getControl(role: Role, name: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async pressButton(name: Name): Promise<void> {
    await this.getControl('button', name).first().click();
  }

  async openTab(name: string): Promise<void> {
    await this.getControl('tab', name).click();
  }

  async selectChoice(choiceNumber: number): Promise<void> {
    await this.getControl(
      'radio',
      new RegExp(`^選択肢${choiceNumber}`),
    ).click();
  }

  async startPractice(examName = '令和8年度 後期'): Promise<void> {
    await this.openTab('演習');
    await this.pressButton(new RegExp(`^${examName}、`));
    await this.pressButton('開始する');
  }

  async answerQuestion(choiceNumber: number): Promise<void> {
    await this.selectChoice(choiceNumber);
    await this.pressButton('解答する');
    await this.getControl('heading', 'ポイント').waitFor();
  }

  async goToNext(): Promise<void> {
    // In the page, so that it orders after the app's own timer on a busy machine.
    await this.page.evaluate(
      delayMs => new Promise(resolve => setTimeout(resolve, delayMs)),
      DOUBLE_TAP_WAIT_MS,
    );
    await this.pressButton(/^(次へ|結果を見る)$/);
  }

  /** From the account screen. */
  async signIn(loginName: string): Promise<void> {
    const popup = this.page.waitForEvent('popup');
    await this.pressButton('ログイン');
    await (await popup).getByRole('button', { name: loginName }).click();
    await this.getControl('button', /^ログアウト/).waitFor();
  }
}
