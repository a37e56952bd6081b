import { setUpSyncFixture } from '../../../../__tests__/sync/support/setUpSyncFixture';
import {
  syncInOrder,
  type SyncClient,
} from '../../../../__tests__/sync/support/SyncClient';
import { bank } from '../../../../__tests__/utils/studyFixtures';
import { Simulator } from '../application/Simulator';
import { EXAM_PLAN, TIME_LIMIT_MS } from './examFixtures';

const fixture = setUpSyncFixture();

function createSimulator({ studyRecords, device }: SyncClient): Simulator {
  return new Simulator(studyRecords, bank, device.clock);
}

async function startExamOnPhone() {
  const { phone, tablet } = await fixture.createDevicePair();
  await phone.studyRecords.startSession.execute(EXAM_PLAN);
  return { phone, tablet };
}

describe('a second device', () => {
  it('neither changes nor submits an exam that it did not start', async () => {
    const { phone, tablet } = await startExamOnPhone();
    await syncInOrder(phone, tablet);
    const simulator = createSimulator(tablet);

    await simulator.toggleFlag('R8-2-001');
    tablet.device.clock.advanceTime(TIME_LIMIT_MS);
    await simulator.submitExam();

    expect(await tablet.readRecords()).toMatchObject({
      sessions: [{ status: 'active', flags: [] }],
      answers: [],
    });
  });

  it('receives a submitted exam with its blanks and cleared selections', async () => {
    const { phone, tablet } = await startExamOnPhone();
    const simulator = createSimulator(phone);
    await simulator.setChoice('R8-2-017', 0);
    await simulator.setChoice('R8-2-018', 1);
    await simulator.setChoice('R8-2-018', null);
    await simulator.submitExam();

    await syncInOrder(phone, tablet);

    const records = await tablet.readRecords();
    expect(records.answers).toHaveLength(25);
    expect(records).toEqual(await phone.readRecords());
  });
});
