import type { LocalDate } from '../../../../shared/domain/time';
import { advanceMission } from '../../domain/missionProgress';
import { createQuestionState } from '../../domain/questionState';
import type {
  AnswerRecord,
  DailyMission,
  LocalQuestionState,
  Session,
} from '../../domain/records';
import type { JsonStore } from './JsonStore';
import {
  ANSWERS_PER_CHUNK,
  CHECKPOINT_KEY,
  DIRTY_MARKER_PREFIX,
  getAnswerChunkKey,
  getMissionChunkKey,
  getRecordKey,
  getSessionChunkKey,
  getStateChunkKey,
  INDEX_KEY,
  type Chunk,
  type StudyRecord,
  type SyncCheckpoint,
} from './layout';
import { getDatasetIndex, type StudySnapshot } from './snapshot';

/** What a write does to the record's dirty flag. */
type DirtyFlagChange = 'set' | 'clear' | 'keep';

/** Stages changes to one dataset. Reads see the staged changes; `commit` writes them atomically. */
export class StudyTransaction {
  private readonly stagedValues = new Map<string, unknown>();
  private stagedStates: Map<string, LocalQuestionState> | undefined;
  private stagedSnapshot: StudySnapshot;

  constructor(
    readonly store: JsonStore,
    private readonly initialSnapshot: StudySnapshot,
  ) {
    this.stagedSnapshot = initialSnapshot;
  }

  get snapshot(): StudySnapshot {
    return this.stagedSnapshot;
  }

  async readChunk<Value = StudyRecord>(
    chunkKey: string,
  ): Promise<Chunk<Value>> {
    const stagedChunk = this.stagedValues.get(chunkKey) as
      | Chunk<Value>
      | undefined;
    return (
      stagedChunk ??
      (await this.store.readValues<Chunk<Value>>([chunkKey]))[0] ??
      []
    );
  }

  putChunk(chunkKey: string, chunk: Chunk): void {
    this.stagedValues.set(chunkKey, chunk);
    if (chunk.some(entry => entry.isDirty)) {
      this.stagedValues.set(DIRTY_MARKER_PREFIX + chunkKey, true);
    }
  }

  getQuestionState(questionId: string): LocalQuestionState {
    return (
      this.snapshot.questionStates.get(questionId) ??
      createQuestionState(questionId)
    );
  }

  async putQuestionState(
    state: LocalQuestionState,
    dirtyFlag: DirtyFlagChange = 'set',
  ): Promise<void> {
    const chunkKey = getStateChunkKey(state.questionId);
    await this.putRecord(chunkKey, state, dirtyFlag);
    if (!this.snapshot.stateChunkKeys.includes(chunkKey)) {
      this.changeSnapshot({
        stateChunkKeys: [...this.snapshot.stateChunkKeys, chunkKey],
      });
    }
    this.stagedStates ??= new Map(this.initialSnapshot.questionStates);
    this.changeSnapshot({
      questionStates: this.stagedStates.set(state.questionId, state),
    });
  }

  async listSessionAnswers(sessionId: string): Promise<AnswerRecord[]> {
    const answers: AnswerRecord[] = [];
    // Every chunk of a session but the last is full.
    for (
      let chunkIndex = 0;
      answers.length === chunkIndex * ANSWERS_PER_CHUNK;
      chunkIndex++
    ) {
      const chunk = await this.readChunk<AnswerRecord>(
        getAnswerChunkKey(sessionId, chunkIndex),
      );
      answers.push(...chunk.map(entry => entry.record));
    }
    return answers;
  }

  /** Appends those of `answers` whose ids are not stored yet, and returns them. */
  async addSessionAnswers(
    sessionId: string,
    answers: readonly AnswerRecord[],
    dirtyFlag: DirtyFlagChange = 'set',
  ): Promise<AnswerRecord[]> {
    const storedIds = new Set(
      (await this.listSessionAnswers(sessionId)).map(answer => answer.id),
    );
    const newAnswers = answers.filter(answer => !storedIds.has(answer.id));
    for (const [index, record] of newAnswers.entries()) {
      const chunkKey = getAnswerChunkKey(
        sessionId,
        Math.floor((storedIds.size + index) / ANSWERS_PER_CHUNK),
      );
      this.putChunk(chunkKey, [
        ...(await this.readChunk(chunkKey)),
        { record, isDirty: dirtyFlag === 'set' },
      ]);
    }
    return newAnswers;
  }

  async findSession(sessionId: string): Promise<Session | undefined> {
    return (await this.readChunk<Session>(getSessionChunkKey(sessionId)))[0]
      ?.record;
  }

  async getSession(sessionId: string): Promise<Session> {
    const session = await this.findSession(sessionId);
    if (!session) {
      throw new Error(`sessionId "${sessionId}" is not stored`);
    }
    return session;
  }

  async putSession(
    session: Session,
    dirtyFlag: DirtyFlagChange = 'set',
  ): Promise<void> {
    await this.putRecord(getSessionChunkKey(session.id), session, dirtyFlag);
    const otherSessions = this.snapshot.activeSessions.filter(
      other => other.id !== session.id,
    );
    this.changeSnapshot({
      activeSessions:
        session.status === 'active'
          ? [...otherSessions, session]
          : otherSessions,
    });
  }

  setOwnedSimulatorSession(sessionId: string): void {
    this.changeSnapshot({ ownedSimulatorSessionId: sessionId });
  }

  async findMission(date: LocalDate): Promise<DailyMission | undefined> {
    return (await this.readChunk<DailyMission>(getMissionChunkKey(date)))[0]
      ?.record;
  }

  async putMission(
    mission: DailyMission,
    dirtyFlag: DirtyFlagChange = 'set',
  ): Promise<void> {
    await this.putRecord(getMissionChunkKey(mission.date), mission, dirtyFlag);
    if (this.snapshot.currentMission?.date === mission.date) {
      this.setCurrentMission(mission);
    }
  }

  setCurrentMission(mission: DailyMission): void {
    this.changeSnapshot({ currentMission: mission });
  }

  /** Brings the current mission's progress up to date with the staged answers. */
  async advanceCurrentMission(timeZone: string): Promise<void> {
    const { currentMission, questionStates } = this.snapshot;
    const mission =
      currentMission &&
      advanceMission(currentMission, questionStates, timeZone);
    if (mission && mission !== currentMission) {
      await this.putMission(mission);
    }
  }

  putCheckpoint(checkpoint: SyncCheckpoint): void {
    this.stagedValues.set(CHECKPOINT_KEY, checkpoint);
  }

  async commit(): Promise<void> {
    if (this.snapshot !== this.initialSnapshot) {
      this.stagedValues.set(INDEX_KEY, getDatasetIndex(this.snapshot));
    }
    if (this.stagedValues.size > 0) {
      await this.store.writeValues(this.stagedValues);
    }
  }

  private async putRecord(
    chunkKey: string,
    record: StudyRecord,
    dirtyFlag: DirtyFlagChange,
  ): Promise<void> {
    const chunk = await this.readChunk(chunkKey);
    const previousEntry = chunk.find(
      entry => getRecordKey(entry.record) === getRecordKey(record),
    );
    const isDirty =
      dirtyFlag === 'keep'
        ? previousEntry?.isDirty === true
        : dirtyFlag === 'set';
    this.putChunk(chunkKey, [
      ...chunk.filter(entry => entry !== previousEntry),
      { record, isDirty },
    ]);
  }

  private changeSnapshot(changes: Partial<StudySnapshot>): void {
    this.stagedSnapshot = { ...this.stagedSnapshot, ...changes };
  }
}
