import { resolveArgumentPath, runCommand } from './runCommand';
import { exportWorkbook } from './workbook/exportWorkbook';

void runCommand(
  { scriptName: 'bank:export', positionalNames: ['examId', 'file.xlsx'] },
  async ({ contentDirectory, positionals: [examId, file] }) => {
    const workbookPath = resolveArgumentPath(file);
    await exportWorkbook(contentDirectory, examId, workbookPath);
    return [`Exported ${examId} to ${workbookPath}`];
  },
);
