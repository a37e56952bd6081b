import { act, fireEvent } from '@testing-library/react-native';
import { setUpStubServer } from '../../../../__tests__/utils/setUpStubServer';
import { TestPhone } from '../../../../__tests__/utils/TestPhone';
import {
  pressButton,
  pressControl,
} from '../../../../__tests__/utils/userActions';

const BODY_LABEL = 'お問い合わせ内容';
const ADDRESS_LABEL = '返信先メールアドレス（任意）';

const server = setUpStubServer();
let phone: TestPhone;

async function openContactForm(): Promise<void> {
  await phone.launchApp();
  await pressButton(phone, '設定');
  await pressButton(phone, 'お問い合わせ');
}

function enterText(label: string, text: string): Promise<void> {
  const field = phone.screen.getByLabelText(label);
  return act(async () => fireEvent.changeText(field, text));
}

function listSentMessages() {
  return server.requests
    .filter(({ url }) => url === '/v1/contact')
    .map(({ body }) => body);
}

beforeEach(async () => {
  phone = await TestPhone.create({ apiUrl: server.url });
  await openContactForm();
});

describe('the contact form', () => {
  it('counts code points, and shows the error of each field instead of sending', async () => {
    await enterText(BODY_LABEL, '👷'.repeat(2001));
    await enterText(ADDRESS_LABEL, 'taro');

    await pressButton(phone, '送信する');

    expect(await phone.screen.findByText(/1文字減らして/)).toBeVisible();
    expect(phone.screen.getByText('2001 / 2000文字')).toBeVisible();
    expect(phone.screen.getByText(/name@example.com の形/)).toBeVisible();
    expect(listSentMessages()).toEqual([]);
  });

  it('sends the message, and is empty the next time', async () => {
    await pressControl(phone, 'radio', '購入');
    await enterText(BODY_LABEL, '復元できません\n');
    await enterText(ADDRESS_LABEL, 'ｔａｒｏ＠ｅｘａｍｐｌｅ．ｃｏｍ');

    await pressButton(phone, '送信する');

    expect(await phone.screen.findByText(/^送信しました/)).toBeVisible();
    expect(listSentMessages()).toEqual([
      {
        id: expect.any(String),
        category: 'billing',
        body: '復元できません',
        replyAddress: 'taro@example.com',
        appVersion: '1.0.0',
        sentAt: '2027-01-08T03:00:00.000Z',
      },
    ]);
    await pressButton(phone, 'お問い合わせ');
    expect(phone.screen.getByLabelText(BODY_LABEL)).toHaveDisplayValue('');
  });

  it('shows a toast and keeps the text when sending fails', async () => {
    server.getResponse = () => ({ status: 503 });
    await enterText(BODY_LABEL, '図が見えません');

    await pressButton(phone, '送信する');
    expect(await phone.screen.findByText(/^送信できません/)).toBeVisible();

    server.getResponse = () => ({ status: 202 });
    await pressButton(phone, '送信する');
    await phone.screen.findByText(/^送信しました/);
    expect(listSentMessages()[1].body).toBe('図が見えません');
  });

  it('restores its draft after a relaunch', async () => {
    await pressControl(phone, 'radio', '不具合');
    await enterText(BODY_LABEL, '書きかけ');
    await enterText(ADDRESS_LABEL, 'taro@');

    await openContactForm();

    expect(phone.screen.getByRole('radio', { name: '不具合' })).toBeChecked();
    expect(phone.screen.getByDisplayValue('書きかけ')).toBeVisible();
    expect(phone.screen.getByDisplayValue('taro@')).toBeVisible();
  });
});
