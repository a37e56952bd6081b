import {
  getLaterTimestamp,
  getNextTimestamp,
  type Timestamp,
} from '../../../shared/domain/time';
import type { SessionResponse } from '../../study-records';

type Responses = readonly SessionResponse[];

export function getResponse(
  responses: Responses,
  questionId: string,
): SessionResponse {
  return (
    responses.find(response => response.questionId === questionId) ?? {
      questionId,
      chosenIndex: null,
      durationSec: 0,
    }
  );
}

function putResponse(
  responses: Responses,
  response: SessionResponse,
): SessionResponse[] {
  return [
    ...responses.filter(other => other.questionId !== response.questionId),
    response,
  ];
}

/**
 * Selects `choiceIndex`, or clears it if it is selected. Changing a choice keeps its position in
 * the selection order; clearing releases it.
 */
export function toggleChoice(
  responses: Responses,
  questionId: string,
  choiceIndex: number,
  time: number,
): SessionResponse[] {
  const { chosenIndex, firstSelectedAt, durationSec } = getResponse(
    responses,
    questionId,
  );
  if (chosenIndex === choiceIndex) {
    return putResponse(responses, {
      questionId,
      chosenIndex: null,
      durationSec,
    });
  }
  const lastSelectedAt = responses.reduce<Timestamp | undefined>(
    (latest, response) => getLaterTimestamp(latest, response.firstSelectedAt),
    undefined,
  );
  return putResponse(responses, {
    questionId,
    chosenIndex: choiceIndex,
    firstSelectedAt: firstSelectedAt ?? getNextTimestamp(time, lastSelectedAt),
    durationSec,
  });
}

export function addDuration(
  responses: Responses,
  questionId: string,
  durationSec: number,
): SessionResponse[] {
  const response = getResponse(responses, questionId);
  return putResponse(responses, {
    ...response,
    durationSec: response.durationSec + durationSec,
  });
}
