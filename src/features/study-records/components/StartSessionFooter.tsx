import { Button, Text } from '../../../shared/ui';

interface StartSessionFooterProps {
  questionCount: number;
  onStart: () => void;
}

export function StartSessionFooter({
  questionCount,
  onStart,
}: StartSessionFooterProps) {
  const isEmpty = questionCount === 0;
  return (
    <>
      <Text
        aria-live="polite"
        size="sm"
        isBold={isEmpty}
        color={isEmpty ? 'warning' : 'muted-foreground'}
        className="text-center"
      >
        {isEmpty
          ? '条件に合う問題がありません'
          : `${questionCount}問を出題します`}
      </Text>
      <Button label="開始する" isDisabled={isEmpty} onPress={onStart} />
    </>
  );
}
