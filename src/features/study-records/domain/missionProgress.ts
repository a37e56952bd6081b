import { addLocalDays, getLocalMidnight } from '../../../shared/domain/time';
import type { DailyMission, QuestionStates } from './records';

/** The mission's questions that have no mission-mode answer on its date. */
export function listRemainingQuestionIds(
  mission: DailyMission,
  states: QuestionStates,
  timeZone: string,
): string[] {
  const dayStart = getLocalMidnight(mission.date, timeZone);
  const dayEnd = getLocalMidnight(addLocalDays(mission.date, 1), timeZone);
  return mission.questionIds.filter(questionId => {
    const answeredAt = states.get(questionId)?.lastMissionAnsweredAt;
    return !answeredAt || answeredAt < dayStart || answeredAt >= dayEnd;
  });
}

/** Derives the progress from the answers. Returns `mission` itself unless it increased. */
export function advanceMission(
  mission: DailyMission,
  states: QuestionStates,
  timeZone: string,
): DailyMission {
  const remainingCount = listRemainingQuestionIds(
    mission,
    states,
    timeZone,
  ).length;
  const completedCount = mission.questionIds.length - remainingCount;
  if (completedCount <= mission.completedCount) {
    return mission;
  }
  return {
    ...mission,
    completedCount,
    status: remainingCount === 0 ? 'done' : 'pending',
  };
}
