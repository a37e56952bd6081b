import { launchIntoSession } from '../../../../__tests__/utils/sessionScenarios';
import { TestPhone } from '../../../../__tests__/utils/TestPhone';
import {
  answerQuestion,
  pressButton,
  pressControl,
} from '../../../../__tests__/utils/userActions';

/** Furigana is hidden from screen readers, and so from the default queries. */
function isReadingShown({ screen }: TestPhone, reading: string): boolean {
  return (
    screen.queryAllByText(reading, { includeHiddenElements: true }).length > 0
  );
}

/** Jest loads no style sheet, so a size shows only in its class name. */
function hasClassName({ screen }: TestPhone, className: string): boolean {
  return (
    screen.root.findAll(({ props }) => props.className?.includes(className))
      .length > 0
  );
}

async function openDisplaySettings(): Promise<TestPhone> {
  const phone = await TestPhone.launch();
  await pressButton(phone, '設定');
  await pressButton(phone, /^文字サイズ・ふりがな/);
  return phone;
}

describe('the furigana switch on a question', () => {
  it('adds readings to the stem, the table choices and the explanation', async () => {
    const phone = await launchIntoSession(['R8-2-006']);
    await answerQuestion(phone, true);
    // 造成 occurs only in the stem, 草木 in a choice and 装置 in the key point.
    const readings = ['ぞうせい', 'くさき', 'そうち'];
    const listShownReadings = () =>
      readings.filter(reading => isReadingShown(phone, reading));
    expect(listShownReadings()).toEqual([]);

    await pressControl(phone, 'switch', 'ふりがな');

    expect(listShownReadings()).toEqual(readings);
  });
});

describe('the display settings', () => {
  it('apply to the sample at once, and are stored', async () => {
    const phone = await openDisplaySettings();

    await pressControl(phone, 'radio', '特大');
    expect(hasClassName(phone, 'text-reading-23')).toBe(true);
    await pressControl(phone, 'switch', 'ふりがな');
    expect(isReadingShown(phone, 'のりめん')).toBe(true);

    await phone.launchApp();
    await pressButton(phone, '設定');
    expect(phone.screen.getByText('特大・ふりがなあり')).toBeVisible();
  });
});
