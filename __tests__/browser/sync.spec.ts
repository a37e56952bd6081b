import { expect, test } from './fixtures';

test('an answer on the phone appears on the tablet', async ({
  phone,
  tablet,
}) => {
  for (const app of [phone, tablet]) {
    await app.pressButton('設定');
    await app.pressButton(/^アカウント/);
    await app.signIn('土木 太郎');
    await app.launch();
  }

  await phone.startPractice();
  await phone.answerQuestion(1);

  await expect(tablet.getText('66問中 2問目から')).toBeVisible();
});
