import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { Button, Notice, Sheet, Text } from '../../../shared/ui';
import { useStudyDataDeletion } from '../hooks/useStudyDataDeletion';

interface DeletionSheetProps {
  title: string;
  message: string;
  footnote: string;
  confirmLabel: string;
  onDeleted: () => void | Promise<void>;
  onClose: () => void;
}

/** Asks for confirmation, deletes the study data and closes. A failure is shown in the sheet. */
export function DeletionSheet({
  title,
  message,
  footnote,
  confirmLabel,
  onDeleted,
  onClose,
}: DeletionSheetProps) {
  const { deleteStudyData, isDeleting, isBlocked, failureMessage } =
    useStudyDataDeletion(async () => {
      await onDeleted();
      onClose();
    });
  useAnnouncement(failureMessage);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant="destructive"
            isDisabled={isBlocked}
            isBusy={isDeleting}
            onPress={deleteStudyData}
          />
          <Button
            label="キャンセル"
            variant="text"
            isDisabled={isDeleting}
            onPress={onClose}
          />
        </>
      }
    >
      {failureMessage !== undefined && (
        <View accessible role="alert">
          <Notice tone="warning" icon={CircleAlert} message={failureMessage} />
        </View>
      )}
      <Text>{message}</Text>
      <Text isBold color="destructive">
        この操作は取り消せません。
      </Text>
      <Text size="sm" color="muted-foreground">
        {footnote}
      </Text>
    </Sheet>
  );
}
