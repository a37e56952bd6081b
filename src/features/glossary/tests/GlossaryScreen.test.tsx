import { fireEvent } from '@testing-library/react-native';
import { TestPhone } from '../../../../__tests__/utils/TestPhone';
import { pressButton } from '../../../../__tests__/utils/userActions';

async function openGlossary(): Promise<TestPhone> {
  const phone = await TestPhone.launch();
  await pressButton(phone, '設定');
  await pressButton(phone, '用語集');
  return phone;
}

describe('the glossary screen', () => {
  it('searches as the user types, and returns to the list when cleared', async () => {
    const phone = await openGlossary();
    const searchField = phone.screen.getByLabelText('用語を検索');

    fireEvent.changeText(searchField, 'ｼﾒｶﾀﾒ');
    expect(await phone.screen.findByText('締固め')).toBeVisible();

    fireEvent.changeText(searchField, 'ｼﾒｶﾀﾒｿ');
    expect(await phone.screen.findByText('用語が見つかりません')).toBeVisible();

    await pressButton(phone, '検索をクリア');
    expect(phone.screen.getByRole('heading', { name: 'あ行' })).toBeVisible();
  });
});
