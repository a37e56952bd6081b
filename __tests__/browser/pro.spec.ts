import { expect, test } from './fixtures';

test('a purchase continues to the review list, where a swipe can be undone', async ({
  phone,
}) => {
  await phone.startPractice();
  await phone.answerQuestion(2);
  await phone.pressButton('中断する');
  await phone.pressButton(/^復習リスト/);
  await phone.pressButton(/で購入する$/);
  const row = phone.getControl('button', /No\.1 類題/);

  await row.dragTo(row, {
    sourcePosition: { x: 320, y: 30 },
    targetPosition: { x: 40, y: 30 },
    steps: 10,
  });
  await expect(phone.getText('復習する問題はありません')).toBeVisible();
  await phone.pressButton('元に戻す');

  await expect(row).toBeVisible();
});

test('a simulated exam is scored and appears in the analysis', async ({
  phone,
}) => {
  await phone.openTab('演習');
  await phone.pressButton(/^模擬試験/);
  await phone.pressButton(/で購入する$/);
  await phone.pressButton('令和8年度 後期');
  await phone.pressButton('試験を開始する');
  await phone.selectChoice(1);
  await phone.pressButton('問題一覧と提出');
  await phone.pressButton('提出へ進む');
  await phone.pressButton('提出して採点する');
  await expect(phone.getText('合格まであと26点')).toBeVisible();

  await phone.launch();
  await phone.openTab('分析');

  await expect(
    phone.getControl('button', '共通工学、正答率 11%'),
  ).toBeVisible();
});

test('a double tap that opens the paywall starts no purchase', async ({
  phone,
  page,
}) => {
  await page.clock.install();
  await phone.launch();
  await phone.openTab('演習');
  // A stopped clock keeps the second tap inside the double-tap interval on any machine.
  await page.clock.pauseAt(Date.now() + 60_000);
  await phone.pressButton(/^分野別ドリル/);
  const purchaseButton = phone.getControl('button', /で購入する$/);
  await expect(async () => {
    await page.clock.runFor(5);
    expect(await purchaseButton.isVisible()).toBe(true);
  }).toPass();

  await purchaseButton.click({ force: true });
  await page.clock.resume();

  await purchaseButton.click({ trial: true });
  await expect(phone.getText(/no purchase$/)).toBeVisible();
});
