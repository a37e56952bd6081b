import {
  Button,
  CardList,
  EmptyState,
  Screen,
  StackHeader,
  Text,
} from '../../../shared/ui';
import {
  REVIEW_STREAK_TARGET,
  UnfinishedSessionNotice,
} from '../../study-records';
import { ReviewRow } from '../components/ReviewRow';
import { ReviewTabs } from '../components/ReviewTabs';
import { useReviewList } from '../hooks/useReviewList';

const TAB_TEXTS = {
  wrong: {
    hint: `復習で${REVIEW_STREAK_TARGET}回続けて正解するか、左にスワイプすると外れます。`,
    emptyMessage: '間違えた問題は、ここに自動で集まります。',
  },
  saved: {
    hint: '左にスワイプするとリストから外れます。',
    emptyMessage: '解説の画面で「保存」した問題が並びます。',
  },
};

export function ReviewListScreen() {
  const review = useReviewList();
  const { hint, emptyMessage } = TAB_TEXTS[review.tab];
  const hasRows = review.rows.length > 0;
  return (
    <Screen
      header={
        <>
          <StackHeader title="復習リスト" />
          <ReviewTabs
            selectedTab={review.tab}
            countRows={review.countRows}
            onSelect={review.selectTab}
          />
        </>
      }
      footer={
        hasRows && <Button label="復習を始める" onPress={review.startReview} />
      }
    >
      <CardList
        key={review.tab}
        header={
          hasRows && (
            <>
              <UnfinishedSessionNotice mode="review" />
              <Text size="xs" color="muted-foreground" className="px-1">
                {hint}
              </Text>
            </>
          )
        }
        items={review.rows}
        getKey={state => state.questionId}
        renderRow={(state, index) => (
          <ReviewRow
            state={state}
            onPress={() => review.openRow(index)}
            onRemove={() => review.removeRow(state.questionId)}
          />
        )}
        emptyState={
          <EmptyState title="復習する問題はありません" message={emptyMessage} />
        }
      />
    </Screen>
  );
}
