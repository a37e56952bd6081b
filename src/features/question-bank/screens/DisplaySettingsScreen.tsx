import {
  Card,
  ChipGroup,
  ListCard,
  Screen,
  ScrollBody,
  Section,
  StackHeader,
  SwitchRow,
} from '../../../shared/ui';
import {
  TEXT_SIZE_LABELS,
  usePreferences,
  useUpdatePreferences,
  type TextSize,
} from '../../preferences';
import { RichText } from '../components/rich-text/RichText';
import { stripMarkup } from '../domain/markup/parseMarkup';

const SAMPLE_MARKUP =
  '<ruby>盛土<rt>もりど</ruby>の<ruby>法面<rt>のりめん</ruby>は、<ruby>雨水<rt>うすい</ruby>で' +
  '<ruby>崩<rt>くず</ruby>れないように<ruby>十分<rt>じゅうぶん</ruby>に' +
  '<ruby>締<rt>し</ruby>め<ruby>固<rt>かた</ruby>める。';

const TEXT_SIZE_OPTIONS = Object.entries(TEXT_SIZE_LABELS).map(
  ([value, label]) => ({ value: value as TextSize, label }),
);

export function DisplaySettingsScreen() {
  const { textSize, isFuriganaOn } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <Screen header={<StackHeader title="文字サイズ・ふりがな" />}>
      <ScrollBody>
        <Section title="文字サイズ">
          <ChipGroup
            label="文字サイズ"
            options={TEXT_SIZE_OPTIONS}
            value={textSize}
            onChange={value => updatePreferences({ textSize: value })}
          />
        </Section>
        <ListCard>
          <SwitchRow
            label="ふりがな"
            description="問題と解説の漢字に読み方をつけます"
            isOn={isFuriganaOn}
            onChange={isOn => updatePreferences({ isFuriganaOn: isOn })}
          />
        </ListCard>
        <Section title="表示の見本">
          <Card>
            <RichText
              markup={isFuriganaOn ? SAMPLE_MARKUP : stripMarkup(SAMPLE_MARKUP)}
            />
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
