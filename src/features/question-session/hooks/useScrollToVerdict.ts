import { useRef } from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

// The share of the window left above the verdict, where the marked choices stay visible.
const VERDICT_OFFSET_RATIO = 0.4;

/** Scrolls once per question, when its explanation is first laid out. */
export function useScrollToVerdict(questionId: string) {
  const scrollRef = useRef<ScrollView>(null);
  const scrolledQuestionId = useRef<string>(undefined);
  const windowHeight = useWindowDimensions().height;
  const isMotionReduced = useReducedMotion();

  function scrollToVerdict({ nativeEvent }: LayoutChangeEvent) {
    if (scrolledQuestionId.current === questionId) {
      return;
    }
    scrolledQuestionId.current = questionId;
    scrollRef.current?.scrollTo({
      y: Math.max(
        0,
        nativeEvent.layout.y - windowHeight * VERDICT_OFFSET_RATIO,
      ),
      animated: !isMotionReduced,
    });
  }

  return { scrollRef, scrollToVerdict };
}
