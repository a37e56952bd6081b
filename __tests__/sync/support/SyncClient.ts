import { AuthService } from '../../../src/features/auth';
import type {
  StudyMode,
  StudyRecords,
} from '../../../src/features/study-records';
import type { SyncService } from '../../../src/features/sync';
import { getSyncStatus } from '../../../src/features/sync/domain/syncStatus';
import { createSyncService } from '../../../src/features/sync/infrastructure/createSyncService';
import type { Unsubscribe } from '../../../src/shared/application/ports';
import { compareStrings } from '../../../src/shared/domain/collections';
import type { TestAuthAdapters } from '../../utils/backend/TokenIssuer';
import type { TestDevice } from '../../utils/createTestDevice';
import { answerQuestions, openStudyRecords } from '../../utils/studyFixtures';

function sortById<Value extends { id: string }>(records: Value[]): Value[] {
  return records.sort((left, right) => compareStrings(left.id, right.id));
}

/** The app's services on one device, without the screens. Call `launchApp` first. */
export class SyncClient {
  auth!: AuthService;
  studyRecords!: StudyRecords;
  sync!: SyncService;
  private unsubscribe: Unsubscribe | undefined;

  constructor(
    readonly device: TestDevice,
    readonly authAdapters: TestAuthAdapters,
    readonly apiUrl: string,
  ) {}

  /** Opens the services from storage, as a new process does. Automatic sync is off. */
  async launchApp(): Promise<void> {
    this.stopAutomaticSync();
    const { device, authAdapters, apiUrl } = this;
    const auth = await AuthService.open(device, authAdapters);
    const studyRecords = await openStudyRecords(device);
    this.sync = await createSyncService({ device, apiUrl, auth, studyRecords });
    this.auth = auth;
    this.studyRecords = studyRecords;
  }

  startAutomaticSync(): void {
    this.unsubscribe = this.sync.start();
  }

  stopAutomaticSync(): void {
    this.unsubscribe?.();
  }

  syncRecords(): Promise<void> {
    return this.sync.syncRecords();
  }

  getStatus() {
    return getSyncStatus(
      this.auth.account.getState(),
      this.device.connectivity.getState(),
      this.sync.state.getState(),
    );
  }

  /** Answers in a new session of one question. */
  answerQuestion(questionId: string, isCorrect = true, mode?: StudyMode) {
    return answerQuestions(
      this.studyRecords,
      { [questionId]: isCorrect },
      mode,
    );
  }

  getQuestionState(questionId: string) {
    return this.studyRecords.snapshots
      .getState()
      .questionStates.get(questionId);
  }

  /** One sorted entry per answer. */
  async listAnsweredQuestionIds(): Promise<string[]> {
    const answers = await this.studyRecords.listAnswers();
    return answers.map(answer => answer.questionId).sort();
  }

  /** The records in a form that is equal on converged devices. */
  async readRecords() {
    return {
      answers: sortById(await this.studyRecords.listAnswers()),
      sessions: sortById(await this.studyRecords.listSessions()),
      states: Object.fromEntries(
        this.studyRecords.snapshots.getState().questionStates,
      ),
    };
  }
}

export async function syncInOrder(...clients: SyncClient[]): Promise<void> {
  for (const client of clients) {
    await client.syncRecords();
  }
}
