import { Linking } from 'react-native';
import { TestPhone } from '../../../../__tests__/utils/TestPhone';
import { pressButton } from '../../../../__tests__/utils/userActions';

describe('the disclaimer', () => {
  it('says that the app is unofficial and its questions original, and links to the exam body', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    const phone = await TestPhone.launch();
    await pressButton(phone, '設定');

    await pressButton(phone, /^免責事項/);
    await pressButton(phone, '全国建設研修センターを開く');

    expect(phone.screen.getByText('非公式のアプリです')).toBeVisible();
    expect(
      phone.screen.getByText(/過去問の出題内容に沿ったオリジナル問題です/),
    ).toBeVisible();
    expect(openUrl).toHaveBeenCalledWith('https://www.jctc.jp/');
  });
});

describe('the licence list', () => {
  it('opens the licence text of a package', async () => {
    const phone = await TestPhone.launch();
    await pressButton(phone, '設定');

    await pressButton(phone, 'オープンソースライセンス');
    await pressButton(phone, /^@hookform\/resolvers/);

    expect(
      phone.screen.getByText(/Permission is hereby granted/),
    ).toBeVisible();
  });
});
