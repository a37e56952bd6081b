import { expect, test } from './fixtures';

test('a candidate finishes a sitting across a relaunch', async ({ phone }) => {
  await phone.startPractice('令和8年度 後期');
  for (let number = 1; number <= 66; number++) {
    if (number === 34) {
      await phone.launch();
      await phone.pressButton(/^続きから/);
    }
    await expect(
      phone.getText(`令和8年度 後期 No.${number} 類題`),
    ).toBeVisible();
    await phone.answerQuestion(1);
    await phone.goToNext();
  }

  await expect(phone.page.getByLabel(/^正解数 \d+ \/ 66問$/)).toBeVisible();
});

test('confirming an answer scrolls the verdict into view', async ({
  phone,
}) => {
  await phone.startPractice();
  await phone.selectChoice(2);

  await phone.pressButton('解答する');

  await expect(phone.getText('不正解')).toBeInViewport();
});

test('a double tap enlarges a figure', async ({ phone }) => {
  await phone.startPractice();
  await phone.pressButton(/^図を拡大/);
  const viewer = phone.page.getByRole('dialog').getByRole('img');
  const getWidth = async () =>
    (await viewer.locator('svg').boundingBox())?.width;
  await expect.poll(getWidth).toBeGreaterThan(300);

  await viewer.dblclick();

  await expect.poll(getWidth).toBeGreaterThan(600);
});

test('practice continues without a connection', async ({ phone, context }) => {
  await phone.startPractice();
  await phone.answerQuestion(1);
  await expect(phone.getText('まだデータが足りません')).toBeVisible();

  await context.setOffline(true);
  await phone.goToNext();
  await phone.answerQuestion(1);

  await expect(phone.getText('まだデータが足りません')).toBeVisible();
});

test('a candidate reports a question', async ({ phone }) => {
  await phone.startPractice();
  await phone.answerQuestion(1);
  await phone.pressButton('この問題の誤りを報告');
  await expect(phone.page.getByLabel('お問い合わせ内容')).toHaveValue(
    /R8-2-001/,
  );

  await phone.pressButton('送信する');

  await expect(phone.getText(/^送信しました/)).toBeVisible();
});
