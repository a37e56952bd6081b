import path from 'node:path';
import {
  createTemporaryDirectory,
  readFiles,
} from '../../../__tests__/utils/temporaryFiles';
import { exportWorkbook } from '../workbook/exportWorkbook';
import { createContentDirectory } from './utils/createContentDirectory';
import { createContent } from './utils/fixtures';

describe('exportWorkbook', () => {
  it.each([
    [
      'an unknown sitting',
      'R2-1',
      'new.xlsx',
      'examId "R2-1" is not one of R8-1',
    ],
    ['another extension', 'R8-1', 'new.csv', 'must end in .xlsx'],
    ['an existing file', 'R8-1', 'reviewed.xlsx', 'the file exists'],
  ])('refuses %s and writes nothing', async (_, examId, file, expected) => {
    const files = { 'reviewed.xlsx': 'edits' };
    const outputDirectory = createTemporaryDirectory(files);
    await expect(
      exportWorkbook(
        createContentDirectory(createContent()),
        examId,
        path.join(outputDirectory, file),
      ),
    ).rejects.toThrow(expected);
    expect(readFiles(outputDirectory)).toEqual(files);
  });
});
