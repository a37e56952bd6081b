import { TestPhone } from '../../../../__tests__/utils/TestPhone';
import { pressButton } from '../../../../__tests__/utils/userActions';

describe('Settings', () => {
  it('shows the plan and the app version', async () => {
    const phone = await TestPhone.launch();

    await pressButton(phone, '設定');

    expect(phone.screen.getByText('無料プラン')).toBeVisible();
    expect(phone.screen.getByText(/バージョン 1\.0\.0$/)).toBeVisible();
  });

  it('opens each legal document', async () => {
    const phone = await TestPhone.launch();
    await pressButton(phone, '設定');

    for (const [title, firstHeading] of [
      ['利用規約', '1. この規約について'],
      ['プライバシーポリシー', '端末に保存する情報'],
      ['特定商取引法に基づく表記', '販売事業者'],
    ]) {
      await pressButton(phone, title);
      expect(phone.screen.getByText(firstHeading)).toBeVisible();
      await pressButton(phone, '戻る');
    }
  });
});
