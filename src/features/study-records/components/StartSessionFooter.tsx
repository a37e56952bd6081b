import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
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
  const status = isEmpty
    ? '条件に合う問題がありません'
    : `${questionCount}問を出題します`;
  useAnnouncement(status);
  return (
    <>
      <Text
        size="sm"
        isBold={isEmpty}
        color={isEmpty ? 'warning' : 'muted-foreground'}
        className="text-center"
      >
        {status}
      </Text>
      <Button label="開始する" isDisabled={isEmpty} onPress={onStart} />
    </>
  );
}
