import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen, waitFor } from '@testing-library/react-native';
import { createQueryClient } from '../../../app/providers/createQueryClient';
import { DeviceProvider } from '../../../shared/context/device';
import { MS_PER_DAY } from '../../../shared/domain/time';
import { AnswerRateCard, RateCacheProvider } from '..';
import { LISTED_ID, openRateCache } from './rateFixtures';

const OFFLINE_LINE = 'オフラインのため表示できません';

type RateFixture = Awaited<ReturnType<typeof openRateCache>>;

function renderCard({ device, cache }: RateFixture, questionId = LISTED_ID) {
  const queryClient = createQueryClient();
  render(
    <QueryClientProvider client={queryClient}>
      <DeviceProvider service={device}>
        <RateCacheProvider service={cache}>
          <AnswerRateCard questionId={questionId} correctIndexes={[1]} />
        </RateCacheProvider>
      </DeviceProvider>
    </QueryClientProvider>,
  );
  return { queryClient };
}

async function openFilledCache(ageMs = 0): Promise<RateFixture> {
  const fixture = await openRateCache();
  await fixture.cache.refreshList();
  fixture.device.clock.advanceTime(ageMs);
  return fixture;
}

describe('AnswerRateCard', () => {
  it('shows a fresh rate with its sample size and shares, without a request', async () => {
    const fixture = await openFilledCache();

    renderCard(fixture);

    expect(screen.getByText('412人が解答')).toBeVisible();
    expect(screen.root).toHaveTextContent(/みんなの正答率65%/);
    for (const label of [
      '1を選んだ人 8%',
      '正解の2を選んだ人 65%',
      '3を選んだ人 17%',
      '4を選んだ人 10%',
    ]) {
      expect(screen.getByLabelText(label)).toBeVisible();
    }
    expect(fixture.api.getRate).not.toHaveBeenCalled();
  });

  it('says that there is too little data under 20 answers', async () => {
    renderCard(await openFilledCache(), 'R8-2-002');

    expect(screen.getByText('まだデータが足りません')).toBeVisible();
  });

  it('shows an expired rate until its replacement arrives', async () => {
    renderCard(await openFilledCache(MS_PER_DAY));

    expect(screen.getByText('412人が解答')).toBeVisible();
    expect(await screen.findByText('500人が解答')).toBeVisible();
  });

  it('keeps an expired rate after one failed request', async () => {
    const fixture = await openFilledCache(30 * MS_PER_DAY);
    fixture.api.getRate.mockRejectedValue(new Error('Simulated timeout'));

    const { queryClient } = renderCard(fixture);
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    expect(fixture.api.getRate).toHaveBeenCalledTimes(1);
    expect(screen.getByText('412人が解答')).toBeVisible();
  });

  it('shows the offline line at once without a connection or a cached rate', async () => {
    const fixture = await openRateCache();
    fixture.device.connectivity.setState(false);

    renderCard(fixture);

    expect(screen.getByText(OFFLINE_LINE)).toBeVisible();
  });

  it('shows the offline line when the request for a missing rate fails', async () => {
    const fixture = await openRateCache();
    fixture.api.getRate.mockRejectedValue(new Error('Simulated timeout'));

    renderCard(fixture);

    expect(screen.queryByText(OFFLINE_LINE)).toBeNull();
    expect(await screen.findByText(OFFLINE_LINE)).toBeVisible();
  });
});
