import Flag from 'lucide-react-native/icons/flag';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useAppNavigation } from '../../../../shared/navigation';
import {
  Button,
  IconButton,
  Screen,
  ScrollBody,
  TextLinkButton,
  ToggleButton,
} from '../../../../shared/ui';
import { FuriganaToggle } from '../../../preferences';
import {
  ChoiceList,
  QuestionStem,
  useQuestion,
  useQuestionBank,
} from '../../../question-bank';
import type { ExamSession } from '../../domain/ExamSession';
import { scoreExam } from '../../domain/scoreExam';
import { useExamRunner, type ExamRunnerModel } from '../../hooks/useExamRunner';
import { Countdown } from './Countdown';
import { ExamSheet } from './ExamSheet';
import { SectionCounter } from './SectionCounter';

function ExamFooter({ runner }: { runner: ExamRunnerModel }) {
  const { questionIndex, goToQuestion } = runner;
  return (
    <View className="flex-row gap-2">
      <ToggleButton
        icon={Flag}
        label="見直す"
        isOn={runner.isFlagged}
        onPress={runner.toggleFlag}
      />
      <Button
        label="前へ"
        variant="secondary"
        isDisabled={questionIndex === 0}
        onPress={() => goToQuestion(questionIndex - 1)}
        className="flex-1"
      />
      {runner.isLastQuestion ? (
        <Button
          label="提出へ"
          onPress={runner.requestSubmit}
          className="flex-1"
        />
      ) : (
        <Button
          label="次へ"
          onPress={() => goToQuestion(questionIndex + 1)}
          className="flex-1"
        />
      )}
    </View>
  );
}

export function ExamRunner({ session }: { session: ExamSession }) {
  const navigation = useAppNavigation();
  const exam = useQuestionBank().getExam(session.examId);
  const runner = useExamRunner(session);
  const { questionId, chosenIndex } = runner;
  const question = useQuestion(questionId);
  const { sections } = scoreExam(exam, session.responses);
  const currentSection = sections.find(
    ({ id }) => id === question.sectionGroup,
  );
  return (
    <Screen
      header={
        <>
          <View className="flex-row items-center px-1">
            <IconButton
              icon={X}
              label="閉じる（試験時間は進みます）"
              onPress={() => navigation.goBack()}
            />
            <Countdown deadlineAt={session.deadlineAt} />
            <FuriganaToggle />
            <IconButton
              icon={LayoutGrid}
              label="問題一覧と提出"
              onPress={runner.openGrid}
            />
          </View>
          <View className="mx-4 border-b border-border pb-2">
            {currentSection && <SectionCounter section={currentSection} />}
          </View>
        </>
      }
      footer={<ExamFooter runner={runner} />}
    >
      <ScrollBody key={questionId}>
        <QuestionStem question={question} />
        <ChoiceList
          question={question}
          chosenIndex={chosenIndex}
          onChoose={runner.setChoice}
        />
        {chosenIndex !== null && (
          <TextLinkButton
            label="解答を取り消す"
            onPress={() => runner.setChoice(null)}
          />
        )}
      </ScrollBody>
      {(runner.isGridOpen || runner.isConfirming) && (
        <ExamSheet runner={runner} sections={sections} flags={session.flags} />
      )}
    </Screen>
  );
}
