import { useMemo, useState } from 'react';
import { useAppNavigation } from '../../../shared/navigation';
import { useToast } from '../../../shared/ui';
import { useQuestionBank } from '../../question-bank';
import {
  getReviewLists,
  useQuestionStates,
  useStartSession,
  useStudyRecords,
  type ReviewLists,
} from '../../study-records';

export type ReviewTab = keyof ReviewLists;

function getRowKey(tab: ReviewTab, questionId: string): string {
  return `${tab}/${questionId}`;
}

export function useReviewList() {
  const navigation = useAppNavigation();
  const { questions } = useQuestionBank();
  const studyRecords = useStudyRecords();
  const states = useQuestionStates();
  const toast = useToast();
  const [tab, selectTab] = useState<ReviewTab>('wrong');
  // Rows whose removal can still be undone, and is not stored yet.
  const [hiddenRowKeys, setHiddenRowKeys] = useState<string[]>([]);
  const startSession = useStartSession(sessionId =>
    navigation.navigate('QuestionSession', { sessionId }),
  );

  const lists = useMemo(
    () => getReviewLists(questions, states),
    [questions, states],
  );
  const listRows = (listTab: ReviewTab) =>
    lists[listTab].filter(
      state => !hiddenRowKeys.includes(getRowKey(listTab, state.questionId)),
    );
  const rows = listRows(tab);

  function removeRow(questionId: string) {
    const rowKey = getRowKey(tab, questionId);
    const unhideRow = () =>
      setHiddenRowKeys(keys => keys.filter(key => key !== rowKey));
    const storeRemoval = () =>
      tab === 'wrong'
        ? studyRecords.removeFromReview(questionId)
        : studyRecords.setBookmark(questionId, false);

    setHiddenRowKeys(keys => [...keys, rowKey]);
    toast.showToast({
      message: 'リストから外しました。',
      action: { label: '元に戻す', onPress: unhideRow },
      onClose: () =>
        storeRemoval().catch(toast.showWriteError).finally(unhideRow),
    });
  }

  return {
    tab,
    selectTab,
    rows,
    countRows: (listTab: ReviewTab) => listRows(listTab).length,
    removeRow,
    openRow: (initialIndex: number) =>
      navigation.navigate('QuestionDetail', {
        answers: rows.map(({ questionId }) => ({
          questionId,
          chosenIndex: null,
        })),
        initialIndex,
      }),
    startReview: () => {
      toast.closeToast();
      startSession({
        mode: 'review',
        questionIds: rows.map(state => state.questionId),
      });
    },
  };
}
