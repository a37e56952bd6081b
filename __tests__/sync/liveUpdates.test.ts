import { waitFor } from '@testing-library/react-native';
import { openWebSocketChangeStream } from '../../src/features/sync/infrastructure/openWebSocketChangeStream';
import { listQuestionIds } from '../utils/studyFixtures';
import { setUpSyncFixture } from './support/setUpSyncFixture';

const fixture = setUpSyncFixture();
const [questionId] = listQuestionIds('R8-2');

test.each([
  { instanceName: 'the same', getInstance: async () => fixture.backend.server },
  {
    instanceName: 'a second',
    getInstance: () => fixture.backend.startInstance(),
  },
])(
  'a bookmark reaches a device on $instanceName server instance without any action',
  async ({ getInstance }) => {
    const phone = await fixture.createClient();
    const tablet = await fixture.createClient((await getInstance()).apiUrl);
    phone.startAutomaticSync();
    tablet.startAutomaticSync();

    for (const isBookmarked of [true, false]) {
      await phone.studyRecords.setBookmark(questionId, isBookmarked);

      await waitFor(() =>
        expect(tablet.getQuestionState(questionId)?.bookmarked).toBe(
          isBookmarked,
        ),
      );
    }
  },
);

test('the change stream reports a token that the server rejects', async () => {
  const handlers = { onEvent: jest.fn(), onClose: jest.fn() };

  openWebSocketChangeStream(fixture.backend.apiUrl, 'invalid-token', handlers);

  await waitFor(() => expect(handlers.onClose).toHaveBeenCalledWith(true));
  expect(handlers.onEvent).not.toHaveBeenCalled();
});
