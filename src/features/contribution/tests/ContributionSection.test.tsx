import { waitFor } from '@testing-library/react-native';
import { setUpStubServer } from '../../../../__tests__/utils/setUpStubServer';
import { getChoiceIndex } from '../../../../__tests__/utils/studyFixtures';
import { TestPhone } from '../../../../__tests__/utils/TestPhone';
import {
  answerQuestion,
  pressButton,
  pressControl,
  startPractice,
} from '../../../../__tests__/utils/userActions';
import { AuthService } from '../../auth';
import { createMockAuthAdapters } from '../../auth/tests/authFixtures';

const server = setUpStubServer();

function findRequest(path: string) {
  return waitFor(() => {
    const [request] = server.requests.filter(
      ({ url }) => url.split('?')[0] === path,
    );
    expect(request).toBeDefined();
    return request;
  });
}

describe('a signed-in user who opts in', () => {
  it('sends exactly the listed fields, and no token', async () => {
    server.getResponse = () => ({ status: 503 });
    const authAdapters = createMockAuthAdapters();
    const phone = await TestPhone.create({ apiUrl: server.url, authAdapters });
    await (await AuthService.open(phone.device, authAdapters)).signIn();
    await phone.launchApp();
    await pressButton(phone, '設定');
    await pressButton(phone, /^データ管理/);
    expect(
      phone.screen.getByText(
        /^問題ID、選んだ番号、正誤、アプリのバージョン、.*ランダムなID$/,
      ),
    ).toBeVisible();

    await pressControl(phone, 'switch', '解答を匿名で送る');
    await phone.launchApp();
    await startPractice(phone);
    await answerQuestion(phone, false);

    const contribution = await findRequest('/v1/answers');
    const rates = await findRequest('/v1/rates');
    const sync = await findRequest('/v1/sync');
    expect(contribution.body).toEqual({
      installId: expect.stringMatching(/^[\da-f-]{36}$/),
      questionId: 'R8-2-001',
      chosenIndex: getChoiceIndex('R8-2-001', false),
      correct: false,
      appVersion: '1.0.0',
    });
    expect(
      [contribution, rates, sync].map(({ headers }) => headers.authorization),
    ).toEqual([undefined, undefined, expect.stringMatching(/^Bearer /)]);
  });
});
