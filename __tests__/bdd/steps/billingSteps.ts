import type { StepDefinitions } from 'jest-cucumber';
import { PRO_FEATURES } from '../../../src/features/billing/domain/proFeatures';
import { MS_PER_DAY } from '../../../src/shared/domain/time';
import { pressButton, pressControl } from '../../utils/userActions';
import { scenario } from '../support/scenario';

/** The button name of each Pro entry in both states. */
const PRO_ENTRIES = [
  {
    tab: 'ホーム',
    locked: /^今日のミッション、Pro限定$/,
    unlocked: /^今日のミッション、あと10問$/,
  },
  { tab: '分析', locked: /^Proの内容を見る$/, unlocked: /^土木一般、正答率/ },
  {
    tab: '演習',
    locked: /^分野別ドリル、Pro限定$/,
    unlocked: /^分野別ドリル$/,
  },
  { tab: '演習', locked: /^復習リスト、Pro限定$/, unlocked: /^復習リスト$/ },
  { tab: '演習', locked: /^模擬試験、Pro限定$/, unlocked: /^模擬試験$/ },
];

export const defineBillingSteps: StepDefinitions = ({ when, then }) => {
  when(/^I buy "(.+)"$/, async (planName: string) => {
    await pressControl(scenario.activeDevice, 'radio', planName);
    await pressButton(scenario.activeDevice, /で購入する$/);
  });

  when(/^the store's clock advances by (\d+) days$/, (dayCount: string) =>
    scenario.activeDevice.billing.advanceClock(Number(dayCount) * MS_PER_DAY),
  );

  then('the paywall opens on its description of the review list', async () => {
    const { screen } = scenario.activeDevice;
    const [title, firstFeature] = screen.getAllByRole('heading');
    expect(title).toHaveTextContent('ドボトレ Pro');
    expect(firstFeature).toHaveTextContent('復習リスト');
    expect(screen.getByText(PRO_FEATURES.review.description)).toBeVisible();
    expect(
      await screen.findByRole('button', { name: /で購入する$/ }),
    ).toBeEnabled();
  });

  then(
    /^the Pro entries are (locked|unlocked)$/,
    async (state: 'locked' | 'unlocked') => {
      const { activeDevice } = scenario;
      for (const { tab, [state]: name } of PRO_ENTRIES) {
        await pressButton(activeDevice, tab);
        // A role query also matches a button's inner text, which is the same in both states.
        expect(
          await activeDevice.screen.findByRole('button', { name }),
        ).toHaveAccessibleName(name);
      }
    },
  );
};
