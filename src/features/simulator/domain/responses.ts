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
 * Selects `choiceIndex`; null clears the selection. Changing a choice keeps its position in
 * the selection order; clearing releases it.
 */
export function setChoice(
  responses: Responses,
  questionId: string,
  choiceIndex: number | null,
  time: number,
): SessionResponse[] {
  const { firstSelectedAt, durationSec } = getResponse(responses, questionId);
  if (choiceIndex === null) {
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
