import { launchSeededPhone } from '../../../../__tests__/utils/launchSeededPhone';
import {
  findQuestionId,
  pressButton,
} from '../../../../__tests__/utils/userActions';
import { openSimulator } from './examActions';
import { createResponses, EXAM_PLAN, listRequiredIds } from './examFixtures';

jest.useFakeTimers();

describe('a past result', () => {
  it('reopens with its verdict, field scores, uncounted answers and explanations', async () => {
    const phone = await launchSeededPhone(async studyRecords => {
      const { id } = await studyRecords.startSession.execute(EXAM_PLAN);
      // No.1 and No.2 are wrong, and No.36 is a seventh specialised answer.
      await studyRecords.updateSession(id, {
        responses: createResponses([...listRequiredIds(), 'R8-2-036'], 2),
        status: 'submitted',
      });
    }, 'lifetime');
    const { screen } = phone;
    await openSimulator(phone);

    await pressButton(phone, /43\/45 合格/);
    expect(await screen.findByText('合格ライン到達')).toBeVisible();
    expect(screen.getByLabelText('共通工学 9問中7問')).toBeVisible();
    expect(screen.getByText(/^No\.36は、.*採点していません/)).toBeVisible();

    await pressButton(phone, /No\.2\b.*、不正解、/);
    expect(await findQuestionId(phone)).toBe('R8-2-002');
    expect(screen.getByText('解説 2/66')).toBeVisible();
    expect(screen.getByText('あなたの解答')).toBeVisible();
  });
});
