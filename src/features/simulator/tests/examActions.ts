import { TestPhone } from '../../../../__tests__/utils/TestPhone';
import { pressButton } from '../../../../__tests__/utils/userActions';
import type { PlanKind } from '../../billing';

export async function openSimulator(phone: TestPhone): Promise<void> {
  await pressButton(phone, '演習');
  await pressButton(phone, '模擬試験');
}

export async function launchOnInstructions(
  plan: PlanKind = 'lifetime',
): Promise<TestPhone> {
  const phone = await TestPhone.launch({ plan });
  await openSimulator(phone);
  await pressButton(phone, '令和8年度 後期');
  return phone;
}

export async function launchOnExam(plan?: PlanKind): Promise<TestPhone> {
  const phone = await launchOnInstructions(plan);
  await pressButton(phone, '試験を開始する');
  return phone;
}

export async function requestSubmit(phone: TestPhone): Promise<void> {
  await pressButton(phone, '問題一覧と提出');
  await pressButton(phone, '提出へ進む');
}
