import { spawnSync } from 'node:child_process';
import path from 'node:path';

export function runScript(
  name: string,
  contentDirectory: string,
  ...positionals: string[]
) {
  const scriptPath = path.join(__dirname, `../../${name}.ts`);
  return spawnSync(
    process.execPath,
    [
      '--import=tsx',
      scriptPath,
      `--content-directory=${contentDirectory}`,
      ...positionals,
    ],
    { encoding: 'utf8' },
  );
}
