import { setUpSyncFixture } from '../../../../__tests__/sync/support/setUpSyncFixture';
import {
  syncInOrder,
  type SyncClient,
} from '../../../../__tests__/sync/support/SyncClient';
import { createSeededRandom } from '../../../../__tests__/utils/createTestDevice';
import { TestPhone } from '../../../../__tests__/utils/TestPhone';

const fixture = setUpSyncFixture();

/** A signed-in device on which the app generated today's mission while offline. */
async function createClientWithMission(seed: number): Promise<SyncClient> {
  const client = await fixture.createGuest();
  const { device } = client;
  device.clock.setTime('2027-01-08T12:00:00+09:00');
  device.getRandom = createSeededRandom(seed);
  const offlinePhone = await TestPhone.launch({ device, plan: 'lifetime' });
  offlinePhone.quitApp();

  device.connectivity.setState(true);
  await client.launchApp();
  await client.auth.signIn();
  return client;
}

function getMission({ studyRecords }: SyncClient) {
  return studyRecords.snapshots.getState().currentMission;
}

describe('two devices that each generated a mission', () => {
  it('end with the one that reached the server first', async () => {
    const phone = await createClientWithMission(1);
    const tablet = await createClientWithMission(2);
    const tabletMission = getMission(tablet);
    expect(getMission(phone)).not.toEqual(tabletMission);

    await syncInOrder(tablet, phone, tablet);

    expect(getMission(phone)).toEqual(tabletMission);
    expect(getMission(tablet)).toEqual(tabletMission);
  });
});
