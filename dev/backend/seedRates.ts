// `npm run dev:rates`: sends invented answers to the dev server, so that rates have something to show.
import { randomInt, randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import catalog from '../../content/generated/catalog.json';
import type { ApiSchemas } from '../../src/shared/api/schemas';
import { createAnonymousHttpClient } from '../../src/shared/infrastructure/createAnonymousHttpClient';
import { createDevConfig } from '../devConfig';

// 66 questions with this many answers each stay under the server's per-minute limit.
const ANSWERS_PER_QUESTION = 40;

function createContribution(
  questionId: string,
  correctIndex: number,
): ApiSchemas['AnswerContribution'] {
  const chosenIndex = Math.random() < 0.5 ? correctIndex : randomInt(4);
  return {
    installId: randomUUID(),
    questionId,
    chosenIndex,
    correct: chosenIndex === correctIndex,
    appVersion: 'sample',
  };
}

async function seedRates(examId: string, apiUrl: string): Promise<void> {
  const exam = catalog.find(candidate => candidate.id === examId);
  if (!exam) {
    throw new Error(`examId "${examId}" is not in the bank`);
  }
  const httpClient = createAnonymousHttpClient(apiUrl);
  for (const { id, correctIndex } of exam.questions) {
    await Promise.all(
      Array.from({ length: ANSWERS_PER_QUESTION }, () =>
        httpClient.post('/v1/answers', createContribution(id, correctIndex)),
      ),
    );
  }
  console.log(
    `Added sample rates for ${examId}. An app that has cached rates shows them after 24 hours.`,
  );
}

const { values: options } = parseArgs({
  options: {
    exam: { type: 'string', default: 'R8-2' },
    'port-offset': { type: 'string', default: '0' },
  },
});
const config = createDevConfig(Number(options['port-offset']));

seedRates(options.exam, config.apiUrl).catch((error: Error) => {
  console.error(
    `No sample rates were added; is "npm run dev" running? ${error}`,
  );
  process.exitCode = 1;
});
