import { setUpStubServer } from '../../../../__tests__/utils/setUpStubServer';
import { createAnonymousHttpClient } from '../../../shared/infrastructure/createAnonymousHttpClient';
import { AxiosRateApi } from '../infrastructure/AxiosRateApi';
import { createRate, LISTED_COUNTS, LISTED_ID } from './rateFixtures';

const RATE = createRate(LISTED_ID, LISTED_COUNTS);

const server = setUpStubServer();

function createApi(responseBody: unknown, listUrl?: string): AxiosRateApi {
  server.getResponse = () => ({ status: 200, body: responseBody });
  return new AxiosRateApi(createAnonymousHttpClient(server.url), listUrl);
}

describe('AxiosRateApi', () => {
  it('gets the rate of one question', async () => {
    expect(await createApi(RATE).getRate(LISTED_ID)).toEqual(RATE);
    expect(server.requests).toMatchObject([{ url: '/v1/rates/R8-2-001' }]);
  });

  it('gets the list from the configured URL', async () => {
    const api = createApi({ rates: [RATE] }, `${server.url}/cdn/rates.json`);

    expect(await api.listRates()).toEqual([RATE]);
    expect(server.requests).toMatchObject([{ url: '/cdn/rates.json' }]);
  });

  it.each([
    ['a maintenance page', '<html></html>'],
    ['a rate with two counts', createRate(LISTED_ID, [30, 10])],
  ])('rejects %s with status 200', async (_description, body) => {
    await expect(createApi(body).getRate(LISTED_ID)).rejects.toThrow(
      'choiceCounts',
    );
    await expect(createApi({ rates: [body] }).listRates()).rejects.toThrow(
      'choiceCounts',
    );
  });
});
