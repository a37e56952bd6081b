import type { PreviewApp } from '../../__tests__/browser/PreviewApp';
import { test } from './fixtures';

async function dismissToast(app: PreviewApp): Promise<void> {
  await app.page.getByRole('alert').waitFor({ state: 'detached' });
}

async function launchAsProUser(app: PreviewApp): Promise<void> {
  await app.page.goto('/sample-history.html');
  await app.pressButton(/^今日のミッション/);
  await app.getControl('radio', /月額プラン/).click();
  await app.pressButton(/で購入する$/);
  await app.getControl('button', 'ミッションを始める').waitFor();
  await app.launch();
}

test('a free user practises', async ({ app, captureScreen }) => {
  await app.launch();
  await app.getControl('button', '年度を選ぶ').waitFor();
  await captureScreen('home-empty');
  await app.openTab('分析');
  await captureScreen('analysis-locked');
  await app.openTab('演習');
  await captureScreen('practice-free');
  await app.pressButton(/^令和8年度 後期/);
  await app.getControl('radio', /^間違えた問題/).click();
  await captureScreen('setup-no-match');
  await app.getControl('radio', /^未解答/).click();
  await app.getControl('radio', '10問').click();
  await captureScreen('setup');
  await app.pressButton('開始する');
  for (let number = 1; number <= 10; number++) {
    await app.selectChoice(2);
    if ([1, 3, 8].includes(number)) {
      await captureScreen(`question-${number}`);
    }
    if (number === 3) {
      await app.pressButton(/^図を拡大/);
      await captureScreen('figure-viewer');
      await app.pressButton('図を閉じる');
    }
    await app.answerQuestion(2);
    if (number === 8) {
      await captureScreen('explanation');
      await app.page.getByRole('link').first().click();
      await captureScreen('term-sheet');
      await app.pressButton('閉じる');
    }
    await app.goToNext();
  }
  await captureScreen('summary');
  await app.pressButton(/No\.8 類題/);
  await app.getControl('switch', 'ふりがな').click();
  await captureScreen('question-detail-furigana');
  await app.pressButton('戻る');
  await app.pressButton('間違えた問題を復習');
  await captureScreen('paywall');
  await app.launch();
  await app.getControl('button', /^今日のミッション/).waitFor();
  await captureScreen('home-free');
});

test('a Pro user reviews', async ({ app, captureScreen }) => {
  await launchAsProUser(app);
  await app.pressButton(/^試験日を設定する/);
  await app.pressButton('次の月');
  await app.getControl('radio', /月21日/).click();
  await captureScreen('exam-date');
  await app.pressButton('戻る');
  await app.pressButton(/^今日のミッション/);
  await captureScreen('mission');
  await app.pressButton(/^リマインダー/);
  await app.page.getByRole('switch').click();
  await captureScreen('reminder');
  await app.pressButton('戻る');
  await app.pressButton('ミッションを始める');
  await app.answerQuestion(1);
  await app.pressButton('中断する');
  await app.pressButton('戻る');
  await captureScreen('home');

  await app.openTab('演習');
  await captureScreen('practice');
  await app.pressButton('分野別ドリル');
  await captureScreen('drill');
  await app.pressButton('開始する');
  await app.answerQuestion(1);
  await app.pressButton('中断する');
  await captureScreen('drill-unfinished');
  await app.pressButton('戻る');
  await app.pressButton('復習リスト');
  await captureScreen('review');
  await app.pressButton('復習を始める');
  await app.answerQuestion(1);
  await app.pressButton('中断する');
  await captureScreen('review-unfinished');
  await app.getControl('tab', /^保存した問題/).click();
  await captureScreen('review-empty');
  await app.pressButton('戻る');

  await app.openTab('分析');
  await app.getText('学習記録').waitFor();
  await captureScreen('analysis');
  await app.pressButton(/^専門土木、正答率/);
  await captureScreen('field-analysis');
  await app.pressButton('戻る');
  await app.pressButton('設定');
  await captureScreen('settings-pro');
});

test('a Pro user sits a simulated exam', async ({
  app,
  page,
  captureScreen,
}) => {
  await page.clock.install();
  await launchAsProUser(app);
  await app.openTab('演習');
  await app.pressButton('模擬試験');
  await app.pressButton('令和8年度 後期');
  await captureScreen('simulator-instructions');
  await app.pressButton('試験を開始する');
  for (let number = 1; number <= 20; number++) {
    await app.selectChoice((number % 4) + 1);
    await page.clock.fastForward((30 + ((number * 47) % 140)) * 1000);
    await app.pressButton('次へ');
  }
  await app.selectChoice(3);
  await app.getControl('switch', '見直す').click();
  await captureScreen('simulator-exam');
  await app.pressButton('問題一覧と提出');
  await captureScreen('simulator-grid');
  await app.pressButton('提出へ進む');
  await captureScreen('simulator-confirm');
  await app.pressButton('提出して採点する');
  await app.getText('時間配分').waitFor();
  await captureScreen('simulator-result');
  await app.pressButton('終了');
  await captureScreen('simulator');
});

test('a Pro user opens the questions with the hardest layouts', async ({
  app,
  captureScreen,
}) => {
  async function captureQuestion(
    examName: string,
    number: number,
    name: string,
  ) {
    await app.launch();
    await app.openTab('演習');
    await app.pressButton('模擬試験');
    await app.pressButton(examName);
    await app.pressButton(/開始する$/);
    await app.pressButton('問題一覧と提出');
    await app.pressButton(`No.${number}、未解答`);
    await captureScreen(name);
  }

  await launchAsProUser(app);
  await captureQuestion('令和6年度 後期', 48, 'layout-table');
  await captureQuestion('令和7年度 後期', 65, 'layout-overbar');
  await captureQuestion('令和8年度 後期', 59, 'layout-blanks');

  await app.launch();
  await app.pressButton('設定');
  await app.pressButton(/^文字サイズ/);
  await app.getControl('radio', '特大').click();
  await app.getControl('switch', 'ふりがな').click();
  await captureScreen('display-settings-largest');
  await captureQuestion('令和4年度 後期', 54, 'layout-longest-furigana');
});

test('a user visits the settings', async ({
  app,
  page,
  context,
  captureScreen,
}) => {
  const screensByRow = {
    文字サイズ: 'display-settings',
    データ管理: 'data-management-guest',
    免責事項: 'disclaimer',
    利用規約: 'terms',
    プライバシー: 'privacy',
    特定商取引法: 'commerce',
    オープンソース: 'licenses',
  };
  await app.launch();
  await app.pressButton('設定');
  await captureScreen('settings');
  for (const [rowLabel, screenName] of Object.entries(screensByRow)) {
    await app.pressButton(new RegExp(`^${rowLabel}`));
    await captureScreen(screenName);
    await app.pressButton('戻る');
  }

  await app.pressButton('用語集');
  await captureScreen('glossary');
  await app.getControl('searchbox', '用語を検索').fill('しめかため');
  await captureScreen('glossary-search');
  await app.pressButton('戻る');

  await app.pressButton('お問い合わせ');
  await app.pressButton('送信する');
  await captureScreen('contact-invalid');
  await page
    .getByLabel('お問い合わせ内容')
    .fill('解説について質問があります。');
  await context.setOffline(true);
  await app.pressButton('送信する');
  await captureScreen('contact-offline');
  await context.setOffline(false);
  await dismissToast(app);
  await app.pressButton('戻る');

  await app.pressButton(/^アカウント/);
  await captureScreen('account-guest');
  await app.signIn('現場 花子');
  await dismissToast(app);
  await captureScreen('account');
  await app.pressButton('戻る');
  await app.pressButton(/^データ管理/);
  await captureScreen('data-management');
  await app.pressButton(/^学習データを削除/);
  await captureScreen('deletion');
  await app.pressButton('閉じる');
  await app.pressButton('戻る');
  await app.pressButton(/^アカウント/);
  await app.pressButton(/^ログアウト/);
  await app.pressButton('ログアウトする');
  await app.getControl('button', 'ログイン').waitFor();
  await dismissToast(app);
  await captureScreen('account-signed-out');
  await app.pressButton(/^この端末から連携を外す/);
  await captureScreen('guest-reset');
  await app.launch();
  await app.getText('同期を一時停止中').waitFor();
  await captureScreen('sync-paused');
});
