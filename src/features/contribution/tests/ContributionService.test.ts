import { waitFor } from '@testing-library/react-native';
import {
  createTestDevice,
  type TestDevice,
} from '../../../../__tests__/utils/createTestDevice';
import {
  setUpStubServer,
  type StubResponse,
} from '../../../../__tests__/utils/setUpStubServer';
import { bank } from '../../../../__tests__/utils/studyFixtures';
import { createAnonymousHttpClient } from '../../../shared/infrastructure/createAnonymousHttpClient';
import { ContributionService } from '../application/ContributionService';
import { AxiosContributionApi } from '../infrastructure/AxiosContributionApi';

const QUESTION_IDS = ['R8-2-001', 'R8-2-002', 'R8-2-003'];
const [FIRST_ID] = QUESTION_IDS;

const server = setUpStubServer();
let device: TestDevice;
let service: ContributionService;

function openService(): Promise<ContributionService> {
  const api = new AxiosContributionApi(createAnonymousHttpClient(server.url));
  return ContributionService.open(device, api);
}

function queueAnswer(questionId: string): Promise<void> {
  return service.queueAnswer({ questionId, chosenIndex: 0, correct: false });
}

/** Turns the switch on and fills the queue, without sending it. */
async function queueWhileOffline(questionIds: string[]): Promise<void> {
  await service.setEnabled(true);
  device.connectivity.setState(false);
  await Promise.all(questionIds.map(queueAnswer));
  await service.sendQueue();
  device.connectivity.setState(true);
}

function listBankIds(count: number): string[] {
  return bank.questions.slice(0, count).map(({ id }) => id);
}

function listReceivedIds(): unknown[] {
  return server.requests.map(({ body }) => body.questionId);
}

beforeEach(async () => {
  device = createTestDevice();
  service = await openService();
});

describe('the contribution switch', () => {
  it('is off at first, and turning it on sends no earlier answer', async () => {
    await queueAnswer(FIRST_ID);

    await service.setEnabled(true);
    await service.sendQueue();

    expect(server.requests).toEqual([]);
  });

  it('discards a full queue when it is turned off', async () => {
    await queueWhileOffline(listBankIds(500));

    await service.setEnabled(false);
    service = await openService();
    await service.setEnabled(true);
    await service.sendQueue();

    expect(server.requests).toEqual([]);
  });

  it('stops the sender after the request that is in progress', async () => {
    await queueWhileOffline(QUESTION_IDS);
    server.getResponse = async () => {
      await service.setEnabled(false);
      return { status: 204 };
    };

    await service.sendQueue();

    expect(listReceivedIds()).toEqual([FIRST_ID]);
  });
});

describe('the contribution queue', () => {
  it('keeps the newest 500 answers, and sends them oldest first', async () => {
    const questionIds = listBankIds(502);
    await queueWhileOffline(questionIds);

    await service.sendQueue();

    expect(listReceivedIds()).toEqual(questionIds.slice(2));
  });

  it('sends each answer once when sends overlap', async () => {
    await queueWhileOffline(QUESTION_IDS);

    await Promise.all([service.sendQueue(), service.sendQueue()]);

    expect(listReceivedIds()).toEqual(QUESTION_IDS);
  });

  it.each([400, 429])('drops an answer on status %i', async status => {
    await queueWhileOffline(QUESTION_IDS);
    server.getResponse = () => ({ status });

    await service.sendQueue();
    await (await openService()).sendQueue();

    expect(listReceivedIds()).toEqual(QUESTION_IDS);
  });

  it.each<StubResponse>([{ status: 500 }, { status: 503 }, 'dropConnection'])(
    'stops on %j, and repeats the same request after a relaunch',
    async response => {
      await queueWhileOffline(QUESTION_IDS);
      server.getResponse = () => response;
      await service.sendQueue();

      server.getResponse = () => ({ status: 204 });
      await (await openService()).sendQueue();

      expect(listReceivedIds()).toEqual([FIRST_ID, ...QUESTION_IDS]);
      expect(server.requests[1].body).toEqual(server.requests[0].body);
    },
  );

  it('sends no answer that it failed to store', async () => {
    await service.setEnabled(true);
    device.keyValueStore.remainingWriteCount = 0;

    await expect(queueAnswer(FIRST_ID)).rejects.toThrow('write failure');
    await service.sendQueue();

    expect(server.requests).toEqual([]);
  });

  it('is sent at launch', async () => {
    await queueWhileOffline([FIRST_ID]);

    (await openService()).start();

    await waitFor(() => expect(listReceivedIds()).toEqual([FIRST_ID]));
  });

  it('is sent on reconnect', async () => {
    await queueWhileOffline([FIRST_ID]);
    device.connectivity.setState(false);
    service.start();
    await service.sendQueue();
    expect(server.requests).toEqual([]);

    device.connectivity.setState(true);

    await waitFor(() => expect(listReceivedIds()).toEqual([FIRST_ID]));
  });
});
