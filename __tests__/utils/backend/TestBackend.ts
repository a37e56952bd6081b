import { randomUUID } from 'node:crypto';
import { API_AUDIENCE } from '../../../dev/auth/createProviderConfiguration';
import { buildBinaries } from './serverBinaries';
import { ServerInstance } from './ServerInstance';
import { TestDatabase } from './TestDatabase';
import { TokenIssuer, type TestAuthAdapters } from './TokenIssuer';

/** The real Go server on a database of its own, with a token issuer that it trusts. */
export class TestBackend {
  private readonly instances: ServerInstance[] = [];
  private readonly installHashSecret = randomUUID();

  private constructor(
    readonly database: TestDatabase,
    readonly issuer: TokenIssuer,
  ) {}

  /** Needs Go and a running PostgreSQL server. */
  static async start(): Promise<TestBackend> {
    await buildBinaries();
    const database = new TestDatabase();
    await database.create();
    const backend = new TestBackend(database, await TokenIssuer.start());
    try {
      await backend.startInstance();
    } catch (error) {
      await backend.close();
      throw error;
    }
    return backend;
  }

  /** The first instance. */
  get server(): ServerInstance {
    return this.instances[0];
  }

  get apiUrl(): string {
    return this.server.apiUrl;
  }

  /** The adapters of one device, on which a sign-in succeeds at once as `userName`. */
  createAuthAdapters(userName: string): TestAuthAdapters {
    return this.issuer.createAuthAdapters(userName);
  }

  /** Starts another instance on the same database. `environment` overrides its variables. */
  async startInstance(
    environment: Record<string, string> = {},
  ): Promise<ServerInstance> {
    const instance = new ServerInstance({
      DATABASE_URL: this.database.url,
      // Parallel test files share the connection limit of one PostgreSQL server.
      DATABASE_MAX_CONNECTIONS: '4',
      OIDC_ISSUER_URL: this.issuer.url,
      OIDC_AUDIENCE: API_AUDIENCE,
      INSTALL_HASH_SECRET: this.installHashSecret,
      ...environment,
    });
    this.instances.push(instance);
    await instance.start();
    return instance;
  }

  async close(): Promise<void> {
    await Promise.all(this.instances.map(instance => instance.stop()));
    await Promise.all([this.issuer.close(), this.database.drop()]);
  }
}
