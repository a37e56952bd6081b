// Runs the Go server with a local sign-in provider, and the worker when REDIS_URL is set.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { parseArgs, promisify } from 'node:util';
import { API_AUDIENCE } from '../auth/createProviderConfiguration';
import { startOidcProvider } from '../auth/startOidcProvider';
import { createDevConfig, getDevPorts } from '../devConfig';
import { startMailbox } from './startMailbox';

const DEFAULT_DATABASE_URL =
  'postgres://localhost:5432/dobotore_dev?sslmode=disable';
const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

const { values: options } = parseArgs({
  options: {
    'port-offset': { type: 'string', default: '0' },
    'reset-database': { type: 'boolean', default: false },
  },
});
const portOffset = Number(options['port-offset']);
const ports = getDevPorts(portOffset);
const previewOrigin = `http://localhost:${ports.preview}`;
const outputDirectory = path.resolve(__dirname, `../../build/dev-${ports.api}`);

const environment = {
  ...process.env,
  DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
  HTTP_ADDRESS: `127.0.0.1:${ports.api}`,
  ALLOWED_ORIGINS: previewOrigin,
  OIDC_ISSUER_URL: createDevConfig(portOffset).oidc.issuer,
  OIDC_AUDIENCE: API_AUDIENCE,
  INSTALL_HASH_SECRET: 'development-only-install-hash-secret',
  SMTP_HOST: '127.0.0.1',
  SMTP_PORT: String(ports.smtp),
  SMTP_TLS: 'none',
  SMTP_FROM: 'app@dobotore.example',
  CONTACT_RECIPIENT: 'developer@dobotore.example',
};

async function runCommand(file: string, ...args: string[]): Promise<void> {
  await promisify(execFile)(file, args, {
    cwd: SERVER_DIRECTORY,
    env: environment,
  });
}

/** Resolves when the process exits. */
function runServer(subcommand: string) {
  const child = spawn(path.join(outputDirectory, 'server'), [subcommand], {
    env: environment,
    stdio: 'inherit',
  });
  for (const event of ['SIGINT', 'SIGTERM', 'exit']) {
    process.on(event, () => child.kill());
  }
  return once(child, 'exit');
}

async function prepareDatabase(): Promise<void> {
  const createdb = path.join(outputDirectory, 'createdb');
  if (options['reset-database']) {
    await runCommand(createdb, '-drop');
  }
  await runCommand(createdb);
  await runCommand(path.join(outputDirectory, 'server'), 'migrate');
}

async function runBackend(): Promise<void> {
  await runCommand(
    'go',
    'build',
    '-o',
    outputDirectory + path.sep,
    './cmd/server',
    './dev/createdb',
  );
  await prepareDatabase();
  await startOidcProvider({ port: ports.oidc, previewOrigin });
  if (process.env.REDIS_URL) {
    startMailbox(ports.smtp, outputDirectory);
    void runServer('worker');
  }
  const [exitCode] = await runServer('serve');
  process.exit(exitCode);
}

runBackend().catch((error: Error & { stderr?: string }) => {
  const cause = (error.stderr || error.message).trim();
  console.error(
    `The server did not start, and practice works without it: ${cause}`,
  );
  process.exit(1);
});
