import path from 'node:path';
import {
  createTemporaryDirectory,
  readFiles,
} from '../../../__tests__/utils/temporaryFiles';
import { createContentDirectory } from './utils/createContentDirectory';
import { createContent } from './utils/fixtures';
import { runScript } from './utils/runScript';

describe('bank commands', () => {
  it('leave every file unchanged after export and import', () => {
    const directory = createContentDirectory(createContent());
    const workbookPath = path.join(createTemporaryDirectory(), '確認 用.xlsx');
    runScript('build', directory);
    const expectedFiles = readFiles(directory);

    runScript('export', directory, 'R8-1', workbookPath);

    expect(runScript('import', directory, workbookPath)).toMatchObject({
      status: 0,
      stdout: 'No changes.\n',
    });
    expect(readFiles(directory)).toEqual(expectedFiles);
  });

  it('exit with code 1 and no stack trace on a content problem', () => {
    const { status, stderr } = runScript(
      'check',
      createContentDirectory(createContent()),
    );
    expect(status).toBe(1);
    expect(stderr).toMatch(/^(generated\/.+: is stale; .+\n)+$/);
  });

  it('print the usage if an argument is missing', () => {
    expect(runScript('import', createTemporaryDirectory()).stderr).toContain(
      'Usage: npm run bank:import -- <file.xlsx> [--allow-answer-change]',
    );
  });
});
