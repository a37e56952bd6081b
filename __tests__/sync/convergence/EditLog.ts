import { isLater, type Timestamp } from '../../../src/shared/domain/time';
import { CLIENT_COUNT, type Edit } from './history';

export interface StoredEdit {
  type: Edit['type'];
  questionId: string;
  timestamp: Timestamp | undefined;
  /** The id of an answer, or whether a bookmark is on. */
  value?: string | boolean;
}

interface LogEntry {
  edit: StoredEdit;
  clientIndex: number;
  /** The generations of the server and of the client when the edit was made. */
  serverGeneration: number;
  clientGeneration: number;
  /** The server's generation when the client had uploaded or erased the edit. */
  settledGeneration?: number;
}

/** The test's model: which edits must survive a history, and which may. */
export class EditLog {
  private readonly entries: LogEntry[] = [];
  private readonly clientGenerations = Array<number>(CLIENT_COUNT).fill(0);
  private generation = 0;

  recordEdit(clientIndex: number, edit: StoredEdit): void {
    this.entries.push({
      edit,
      clientIndex,
      serverGeneration: this.generation,
      clientGeneration: this.clientGenerations[clientIndex],
    });
  }

  recordServerDeletion(): void {
    this.generation += 1;
  }

  /** The client completed a sync or a deletion, so it has no unsent edit. */
  recordCompletion(clientIndex: number): void {
    this.clientGenerations[clientIndex] = this.generation;
    for (const entry of this.entries) {
      if (entry.clientIndex === clientIndex) {
        entry.settledGeneration ??= this.generation;
      }
    }
  }

  /** Edits made after the last deletion, except unsent ones that a slow clock dated before it. */
  listRequiredEdits(deletedAt: Timestamp | undefined): StoredEdit[] {
    return this.entries
      .filter(
        entry =>
          entry.serverGeneration === this.generation &&
          (!this.isUnsentAtDeletion(entry) ||
            isLater(entry.edit.timestamp, deletedAt)),
      )
      .map(entry => entry.edit);
  }

  /** Edits made after the last deletion, and unsent records that a fast clock dated after it. */
  listPermittedEdits(deletedAt: Timestamp | undefined): StoredEdit[] {
    return this.entries
      .filter(
        entry =>
          entry.serverGeneration === this.generation ||
          (this.isInUnsentRecord(entry) &&
            isLater(entry.edit.timestamp, deletedAt)),
      )
      .map(entry => entry.edit);
  }

  /** Bookmarks and swipes are fields of the QuestionState, which any edit of the question changes. */
  private isInUnsentRecord(entry: LogEntry): boolean {
    return entry.edit.type === 'answer'
      ? this.isUnsentAtDeletion(entry)
      : this.entries.some(
          other =>
            other.edit.questionId === entry.edit.questionId &&
            this.isUnsentAtDeletion(other),
        );
  }

  /** True if the client may have held the edit unsent when it learned of the last deletion. */
  private isUnsentAtDeletion(entry: LogEntry): boolean {
    return (
      entry.clientGeneration < this.generation &&
      entry.settledGeneration === this.generation
    );
  }
}
