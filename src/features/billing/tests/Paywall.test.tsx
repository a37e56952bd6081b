import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { advanceTime } from '../../../../__tests__/utils/advanceTime';
import { TestPhone } from '../../../../__tests__/utils/TestPhone';
import {
  pressButton,
  pressControl,
} from '../../../../__tests__/utils/userActions';
import { PRO_FEATURES } from '../domain/proFeatures';

jest.useFakeTimers();

const BUY_LIFETIME = '￥1,800で購入する';

async function openDrillPaywall(phone: TestPhone): Promise<void> {
  await pressButton(phone, '演習');
  await pressButton(phone, '分野別ドリル、Pro限定');
}

async function launchOnDrillPaywall(): Promise<TestPhone> {
  const phone = await TestPhone.launch();
  await openDrillPaywall(phone);
  await phone.screen.findByRole('button', { name: BUY_LIFETIME });
  return phone;
}

function queryPaywall({ screen }: TestPhone) {
  return screen.queryByRole('button', { name: '購入を復元' });
}

describe('the paywall', () => {
  it('shows the tapped feature first, the other five, the terms and the legal links', async () => {
    const phone = await launchOnDrillPaywall();
    const titles = Object.values(PRO_FEATURES).map(feature => feature.title);

    const headings = phone.screen.getAllByRole('heading', {
      name: new RegExp(`^(${titles.join('|')})$`),
    });

    expect(headings).toHaveLength(6);
    expect(headings[0]).toHaveTextContent('分野別ドリル');
    expect(phone.screen.getByText(/解約しないと.*自動更新/)).toBeVisible();

    for (const name of [
      '利用規約',
      'プライバシーポリシー',
      '特定商取引法に基づく表記',
    ]) {
      await pressButton(phone, name);
      expect(phone.screen.getByRole('heading', { name })).toBeVisible();
      await pressButton(phone, '戻る');
    }
  });

  it('offers no purchase until the prices load, and can reload them', async () => {
    const phone = await TestPhone.launch();
    await act(() => phone.billing.setBehavior('error'));
    await openDrillPaywall(phone);
    await phone.screen.findByText(/価格を取得できませんでした/);
    expect(
      phone.screen.getByRole('button', { name: '購入する' }),
    ).toBeDisabled();

    await act(() => phone.billing.setBehavior('success'));
    await pressButton(phone, 'もう一度読み込む');

    expect(
      await phone.screen.findByRole('button', { name: BUY_LIFETIME }),
    ).toBeEnabled();
  });
});

describe('a purchase', () => {
  it('buys the selected plan and continues to the feature', async () => {
    const phone = await launchOnDrillPaywall();

    await pressControl(phone, 'radio', /月額プラン/);
    await pressButton(phone, '￥480/月で購入する');

    expect(await phone.screen.findByText('10問を出題します')).toBeVisible();
    expect((await phone.billing.getEntitlement()).kind).toBe('monthly');
  });

  it('stays on the paywall, with no message after a cancel and a toast after an error', async () => {
    const phone = await launchOnDrillPaywall();

    await act(() => phone.billing.setBehavior('cancel'));
    await pressButton(phone, BUY_LIFETIME);
    await advanceTime(phone, 100);
    expect(phone.screen.queryByRole('alert')).toBeNull();

    await act(() => phone.billing.setBehavior('error'));
    await pressButton(phone, BUY_LIFETIME);
    expect(await phone.screen.findByRole('alert')).toHaveTextContent(
      /^購入を完了できませんでした/,
    );
    expect(queryPaywall(phone)).toBeVisible();
  });

  it('stays locked while pending, and continues to the feature once approved', async () => {
    const phone = await TestPhone.launch();
    await act(() => phone.billing.setBehavior('pending'));
    await pressButton(phone, '分析');
    await pressButton(phone, 'Proの内容を見る');

    await pressButton(phone, BUY_LIFETIME);
    expect(await phone.screen.findByRole('alert')).toHaveTextContent(
      /^お支払いの確認待ちです/,
    );
    expect(queryPaywall(phone)).toBeVisible();

    await act(() => phone.billing.approvePendingPurchase());
    expect(phone.screen.getByText('まだ記録がありません')).toBeVisible();
  });
});

describe('購入を復元', () => {
  it('continues to the feature when the store returns a purchase', async () => {
    const phone = await launchOnDrillPaywall();
    jest
      .spyOn(phone.billing, 'restore')
      .mockResolvedValue({ pro: true, kind: 'lifetime' });

    await pressButton(phone, '購入を復元');

    expect(await phone.screen.findByText('購入を復元しました。')).toBeVisible();
    expect(phone.screen.getByText('10問を出題します')).toBeVisible();
  });

  it('tells an empty result apart from a store error', async () => {
    const phone = await launchOnDrillPaywall();

    await pressButton(phone, '購入を復元');
    expect(await phone.screen.findByText(/見つかりませんでした/)).toBeVisible();

    await act(() => phone.billing.setBehavior('error'));
    await pressButton(phone, '購入を復元');
    expect(await phone.screen.findByText(/復元できませんでした/)).toBeVisible();
    expect(queryPaywall(phone)).toBeVisible();
  });
});

describe('an upgrade from monthly to lifetime', () => {
  it('returns to Settings, which asks to cancel the monthly plan and links to the store', async () => {
    const openUrl = jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    const phone = await TestPhone.launch({ plan: 'monthly' });
    await pressButton(phone, '設定');
    expect(phone.screen.getByText('Pro 月額プラン')).toBeVisible();
    await pressButton(phone, '買い切りプランに変える');
    expect(await phone.screen.findAllByRole('radio')).toHaveLength(1);

    await pressButton(phone, BUY_LIFETIME);

    expect(await phone.screen.findByText('Pro 買い切りプラン')).toBeVisible();
    expect(phone.screen.getByRole('alert')).toHaveTextContent(
      /月額プラン.*解約してください/,
    );
    await pressButton(phone, '定期購入の確認・解約');
    expect(openUrl).toHaveBeenCalledWith(phone.billing.managementUrl);
  });
});
