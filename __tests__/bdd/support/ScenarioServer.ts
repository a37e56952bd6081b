import axios from 'axios';
import { randomUUID } from 'node:crypto';
import type { ApiSchemas } from '../../../src/shared/api/schemas';
import { sumBy } from '../../../src/shared/domain/collections';
import { FaultProxy } from '../../utils/backend/FaultProxy';
import { TestBackend } from '../../utils/backend/TestBackend';
import { getChoiceIndex } from '../../utils/studyFixtures';

const USER_NAME = 'candidate';

export type DeviceName = 'phone' | 'tablet';

/**
 * The real server on an empty database. The phone reaches it through a proxy that records its
 * requests. The tablet connects directly, because the proxy carries no WebSocket.
 */
export class ScenarioServer {
  private tabletApiUrl: string;
  private seededAnswerCount = 0;

  private constructor(
    private readonly backend: TestBackend,
    private readonly proxy: FaultProxy,
  ) {
    this.tabletApiUrl = backend.apiUrl;
  }

  static async start(): Promise<ScenarioServer> {
    const backend = await TestBackend.start();
    return new ScenarioServer(backend, await FaultProxy.start(backend.apiUrl));
  }

  get phoneRequests() {
    return this.proxy.requests;
  }

  createConnection(deviceName: DeviceName) {
    return {
      apiUrl: deviceName === 'phone' ? this.proxy.url : this.tabletApiUrl,
      authAdapters: this.backend.createAuthAdapters(USER_NAME),
    };
  }

  async startTabletInstance(): Promise<void> {
    this.tabletApiUrl = (await this.backend.startInstance()).apiUrl;
  }

  /** Contributes one answer from each of `answerCount` other installations. */
  async seedAnswers(
    questionId: string,
    isCorrect: boolean,
    answerCount: number,
  ): Promise<void> {
    for (let index = 0; index < answerCount; index++) {
      const contribution: ApiSchemas['AnswerContribution'] = {
        installId: randomUUID(),
        questionId,
        chosenIndex: getChoiceIndex(questionId, isCorrect),
        correct: isCorrect,
        appVersion: '1.0.0',
      };
      await axios.post(`${this.backend.apiUrl}/v1/answers`, contribution);
    }
    this.seededAnswerCount += answerCount;
  }

  /** The answers in the server's rate counters, without the seeded ones. */
  async countContributedAnswers(): Promise<number> {
    const { data } = await axios.get<ApiSchemas['AggregateRateList']>(
      `${this.backend.apiUrl}/v1/rates`,
    );
    return sumBy(data.rates, rate => rate.total) - this.seededAnswerCount;
  }

  /** The first page of the user's private database. */
  async pullRecords(): Promise<ApiSchemas['SyncPullResponse']> {
    const { authorizationClient } = this.backend.createAuthAdapters(USER_NAME);
    const tokens = await authorizationClient.authorizeUser();
    const { data } = await axios.get(`${this.backend.apiUrl}/v1/sync`, {
      headers: { Authorization: `Bearer ${tokens?.accessToken}` },
    });
    return data;
  }

  async close(): Promise<void> {
    await this.proxy.close();
    await this.backend.close();
  }
}
