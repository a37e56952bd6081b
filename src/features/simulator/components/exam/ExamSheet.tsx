import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Button, Notice, Sheet, Text } from '../../../../shared/ui';
import type { SectionResult } from '../../domain/scoreExam';
import { listSubmitWarnings } from '../../domain/submitWarnings';
import type { ExamRunnerModel } from '../../hooks/useExamRunner';
import { QuestionGrid } from './QuestionGrid';

interface ExamSheetProps {
  runner: ExamRunnerModel;
  sections: readonly SectionResult[];
  flags: readonly string[];
}

/** The grid and the confirmation share one modal: iOS cannot present one while it dismisses another. */
export function ExamSheet({ runner, sections, flags }: ExamSheetProps) {
  if (runner.isGridOpen) {
    return (
      <Sheet
        title="問題一覧"
        onClose={runner.dismissSheet}
        footer={<Button label="提出へ進む" onPress={runner.requestSubmit} />}
      >
        <QuestionGrid
          sections={sections}
          flags={flags}
          onSelect={runner.goToQuestion}
        />
      </Sheet>
    );
  }

  const warnings = listSubmitWarnings(sections, flags.length);
  return (
    <Sheet
      title="提出しますか？"
      onClose={runner.dismissSheet}
      footer={
        // The non-destructive action is last, where a double tap on 提出へ進む lands.
        <View>
          <Button label="提出して採点する" onPress={runner.submitExam} />
          <Button
            label="試験に戻る"
            variant="text"
            onPress={runner.dismissSheet}
          />
        </View>
      }
    >
      <Text size="sm" color="muted-foreground">
        提出すると解答は変えられません。足りない解答は不正解になります。
      </Text>
      {warnings.length === 0 && (
        <Notice
          tone="success"
          message="必要な数の問題に、すべて解答しています。"
        />
      )}
      {warnings.map(message => (
        <Notice
          key={message}
          tone="warning"
          icon={TriangleAlert}
          message={message}
        />
      ))}
    </Sheet>
  );
}
