import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { getBinaryPath } from './serverBinaries';

/** One `server serve` process. After a stop, it starts again on the same port. */
export class ServerInstance {
  private address = '127.0.0.1:0';
  private child: ChildProcess | undefined;

  constructor(private readonly environment: Record<string, string>) {}

  get apiUrl(): string {
    return `http://${this.address}`;
  }

  async start(): Promise<void> {
    const child = spawn(getBinaryPath('server'), ['serve'], {
      env: { ...process.env, ...this.environment, HTTP_ADDRESS: this.address },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.child = child;
    this.address = await new Promise<string>((resolve, reject) => {
      createInterface(child.stdout).on('line', line => {
        if (line.includes('"listen_address"')) {
          resolve(JSON.parse(line).listen_address);
        }
      });
      child.once('error', reject);
      child.once('close', exitCode => {
        this.child = undefined;
        reject(new Error(`"server serve" ended with exitCode ${exitCode}`));
      });
    });
  }

  async stop(): Promise<void> {
    if (this.child) {
      this.child.kill('SIGKILL');
      await once(this.child, 'close');
    }
  }
}
