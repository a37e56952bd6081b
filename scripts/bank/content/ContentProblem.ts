export interface ContentProblem {
  /** Relative to the content directory. */
  file: string;
  questionId?: string;
  /** Such as `choices[2]`. Relative to the question if `questionId` is set, otherwise to the file. */
  propertyPath?: string;
  cause: string;
}

/** A problem whose file and question the caller knows. */
export type Violation = [propertyPath: string, cause: string];

export function createProblems(
  location: Pick<ContentProblem, 'file' | 'questionId'>,
  violations: Iterable<Violation>,
): ContentProblem[] {
  return Array.from(violations, ([propertyPath, cause]) => ({
    ...location,
    propertyPath,
    cause,
  }));
}

/** Invalid input. Commands print the message without a stack trace. */
export class InputError extends Error {}

export function formatProblem(problem: ContentProblem): string {
  const { file, questionId, propertyPath, cause } = problem;
  const location = [file, questionId, propertyPath].filter(Boolean).join(' ');
  return `${location}: ${cause}`;
}

export function assertNoProblems(
  problems: readonly ContentProblem[],
  formatMessage = formatProblem,
): void {
  if (problems.length > 0) {
    throw new InputError([...new Set(problems.map(formatMessage))].join('\n'));
  }
}
