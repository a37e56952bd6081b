import { resolveArgumentPath, runCommand } from './runCommand';
import { ANSWER_CHANGE_FLAG } from './workbook/examChanges';
import { importWorkbook } from './workbook/importWorkbook';

void runCommand(
  {
    scriptName: 'bank:import',
    positionalNames: ['file.xlsx'],
    flagNames: [ANSWER_CHANGE_FLAG],
  },
  async ({ contentDirectory, positionals: [file], hasFlag }) => {
    const { changes, updatedFiles } = await importWorkbook(
      contentDirectory,
      resolveArgumentPath(file),
      { shouldAllowAnswerChange: hasFlag(ANSWER_CHANGE_FLAG) },
    );
    return [
      ...(changes.length > 0 ? changes : ['No changes.']),
      ...updatedFiles.map(updatedFile => `Updated ${updatedFile}`),
    ];
  },
);
