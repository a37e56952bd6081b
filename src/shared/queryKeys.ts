export const queryKeys = {
  /** `datasetId` keeps one account's or one generation's reads apart from another's. */
  studyRecords: (datasetId: string, ...path: (string | number)[]) =>
    ['studyRecords', datasetId, ...path] as const,
  answerRate: (questionId: string) => ['answerRate', questionId] as const,
  storeProducts: () => ['storeProducts'] as const,
};
