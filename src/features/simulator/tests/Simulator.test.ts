import {
  createTestDevice,
  type TestDevice,
} from '../../../../__tests__/utils/createTestDevice';
import {
  bank,
  getChoiceIndex,
  openStudyRecords,
} from '../../../../__tests__/utils/studyFixtures';
import { getReviewLists, type StudyRecords } from '../../study-records';
import { findRunningExam, Simulator } from '../application/Simulator';
import {
  exam,
  EXAM_PLAN,
  listRequiredIds,
  listSectionIds,
  TIME_LIMIT_MS,
} from './examFixtures';

const mandatoryIds = exam.questions
  .filter(question => !question.isOptional)
  .map(question => question.id);
const [firstId, secondId] = mandatoryIds;

/** Opens the services from storage, as a new process does. */
async function openSimulator(device: TestDevice) {
  const studyRecords = await openStudyRecords(device);
  const simulator = new Simulator(studyRecords, bank, device.clock);
  return { device, studyRecords, simulator };
}

/** The exam starts at 03:00 UTC and its deadline is 05:10 UTC. */
async function startExam() {
  const fixture = await openSimulator(createTestDevice());
  await fixture.studyRecords.startSession.execute(EXAM_PLAN);
  return fixture;
}

function selectChoices(
  simulator: Simulator,
  questionIds: string[],
  isCorrect = true,
) {
  return Promise.all(
    questionIds.map(id =>
      simulator.setChoice(id, getChoiceIndex(id, isCorrect)),
    ),
  );
}

function getRunningExam(studyRecords: StudyRecords) {
  return findRunningExam(studyRecords.snapshots.getState());
}

function listWrongIds(studyRecords: StudyRecords): string[] {
  const { questionStates } = studyRecords.snapshots.getState();
  return getReviewLists(bank.questions, questionStates).wrong.map(
    state => state.questionId,
  );
}

async function findAnswer(studyRecords: StudyRecords, questionId: string) {
  const answers = await studyRecords.listAnswers();
  return answers.find(answer => answer.questionId === questionId);
}

describe('a running exam', () => {
  it('records no answer before it is submitted', async () => {
    const { simulator, studyRecords } = await startExam();

    await selectChoices(simulator, [firstId], false);

    expect(await studyRecords.listAnswers()).toEqual([]);
  });

  it('keeps concurrent selections, flags and visits through process death', async () => {
    const { device, simulator } = await startExam();
    await Promise.all([
      simulator.setChoice(firstId, 2),
      simulator.toggleFlag(firstId),
      simulator.recordVisit(firstId, 40, 1),
      simulator.setChoice(secondId, 0),
      simulator.toggleFlag(secondId),
    ]);

    const { studyRecords } = await openSimulator(device);

    expect(getRunningExam(studyRecords)).toMatchObject({
      currentIndex: 1,
      flags: [firstId, secondId],
      responses: [
        { questionId: firstId, chosenIndex: 2, durationSec: 40 },
        { questionId: secondId, chosenIndex: 0 },
      ],
      deadlineAt: '2027-01-08T05:10:00.000Z',
    });
  });
});

describe('submitting', () => {
  it('adds nothing to the Wrong list for 45 correct answers and 21 optional blanks', async () => {
    const { simulator, studyRecords } = await startExam();
    await selectChoices(simulator, listRequiredIds());

    await simulator.submitExam();

    expect(await studyRecords.listAnswers()).toHaveLength(45);
    expect(listWrongIds(studyRecords)).toEqual([]);
  });

  it('adds only the 24 mandatory questions of an untouched paper to the Wrong list', async () => {
    const { simulator, studyRecords } = await startExam();

    await simulator.submitExam();

    expect(await studyRecords.listAnswers()).toMatchObject(
      Array(24).fill({ chosenIndex: null, correct: false, mode: 'simulator' }),
    );
    expect(listWrongIds(studyRecords)).toEqual(mandatoryIds);
  });

  it('updates the QuestionState of an excess answer', async () => {
    const { simulator, studyRecords } = await startExam();
    const sectionIds = listSectionIds('specialisedCivil');
    await selectChoices(simulator, sectionIds.slice(0, 6));
    await selectChoices(simulator, [sectionIds[6]], false);

    await simulator.submitExam();

    expect(listWrongIds(studyRecords)).toContain(sectionIds[6]);
  });

  it.each([
    { submitTime: '04:00', blankTime: '04:00' },
    { submitTime: '23:00', blankTime: '05:10' },
  ])(
    'at $submitTime dates a blank $blankTime, and a selection when it was made',
    async ({ submitTime, blankTime }) => {
      const { device, simulator, studyRecords } = await startExam();
      device.clock.setTime('2027-01-08T03:05Z');
      await selectChoices(simulator, [firstId]);

      device.clock.setTime(`2027-01-08T${submitTime}Z`);
      await simulator.submitExam();

      expect(await findAnswer(studyRecords, firstId)).toMatchObject({
        answeredAt: '2027-01-08T03:05:00.000Z',
      });
      expect(await findAnswer(studyRecords, secondId)).toMatchObject({
        answeredAt: `2027-01-08T${blankTime}:00.000Z`,
      });
    },
  );

  it('keeps the exam running after a failed write, and can be repeated', async () => {
    const { device, simulator, studyRecords } = await startExam();
    await selectChoices(simulator, [firstId]);
    device.keyValueStore.remainingWriteCount = 0;
    await expect(simulator.submitExam()).rejects.toThrow('write failure');

    device.keyValueStore.remainingWriteCount = Infinity;

    expect(await simulator.submitExam()).toBe(true);
    expect(await findAnswer(studyRecords, firstId)).toMatchObject({
      correct: true,
    });
  });
});

describe('the deadline', () => {
  it('submits once when Submit races it', async () => {
    const { device, simulator, studyRecords } = await startExam();
    device.clock.advanceTime(TIME_LIMIT_MS - 1);

    const userSubmission = simulator.submitExam();
    device.clock.advanceTime(1);
    const deadlineSubmission = simulator.submitExam();

    expect(await userSubmission).toBe(true);
    expect(await deadlineSubmission).toBe(false);
    expect(await studyRecords.listAnswers()).toHaveLength(24);
  });

  it('counts a selection that was made before it and written after it', async () => {
    const { device, simulator, studyRecords } = await startExam();
    device.clock.advanceTime(TIME_LIMIT_MS - 1);

    const selection = selectChoices(simulator, [firstId]);
    device.clock.advanceTime(1);
    await Promise.all([selection, simulator.submitExam()]);

    expect(await findAnswer(studyRecords, firstId)).toMatchObject({
      correct: true,
    });
  });

  it('ignores a selection after it, and submits instead', async () => {
    const { device, simulator, studyRecords } = await startExam();
    device.clock.advanceTime(TIME_LIMIT_MS);

    await selectChoices(simulator, [firstId]);

    expect(getRunningExam(studyRecords)).toBeUndefined();
    expect(await findAnswer(studyRecords, firstId)).toMatchObject({
      chosenIndex: null,
    });
  });
});
