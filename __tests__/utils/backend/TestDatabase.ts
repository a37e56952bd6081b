import { randomBytes } from 'node:crypto';
import { runBinary } from './serverBinaries';

const DEFAULT_SERVER_URL = 'postgres://localhost:5432/postgres?sslmode=disable';

function createDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_SERVER_URL);
  url.pathname = `/dobotore_jest_${randomBytes(8).toString('hex')}`;
  return url.href;
}

/** A database with a random name on the PostgreSQL server in DATABASE_URL. */
export class TestDatabase {
  readonly url = createDatabaseUrl();

  async create(): Promise<void> {
    await runBinary('createdb', [], this.url);
    await runBinary('server', ['migrate'], this.url);
  }

  drop(): Promise<void> {
    return runBinary('createdb', ['-drop'], this.url);
  }

  rotateEpoch(): Promise<void> {
    return runBinary('server', ['rotate-epoch'], this.url);
  }
}
