import { loadContent } from './content/loadContent';
import { listReadingPairs } from './readings/listReadingPairs';
import { runCommand } from './runCommand';

void runCommand(
  { scriptName: 'bank:readings' },
  async ({ contentDirectory }) => {
    const pairs = await listReadingPairs(loadContent(contentDirectory));
    return pairs.map(({ word, reading, count, questionId, excerpt }) =>
      [word, reading, count, questionId, excerpt].join('\t'),
    );
  },
);
