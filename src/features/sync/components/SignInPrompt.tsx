import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { View } from 'react-native';
import { useStore } from '../../../shared/hooks/useStore';
import { Button, Card, IconTile, Text, useToast } from '../../../shared/ui';
import { useAccount, useSignIn } from '../../auth';
import { useHasFinishedSession } from '../hooks/useHasFinishedSession';
import { useSync } from '../hooks/useSync';

function PromptCard({ onDismiss }: { onDismiss: () => void }) {
  const { signIn, isSigningIn } = useSignIn();
  const hasFinishedSession = useHasFinishedSession();
  if (!hasFinishedSession) {
    return null;
  }
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile glyph={CloudUpload} />
        <Text role="heading" isBold className="flex-1">
          学習データをバックアップ
        </Text>
      </View>
      <Text size="sm" color="muted-foreground">
        ログインすると、機種変更をしても記録が残り、タブレットでも続きから学習できます。無料です。
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="今はしない"
          variant="text"
          onPress={onDismiss}
          className="grow"
        />
        <Button
          label="ログイン"
          variant="secondary"
          isBusy={isSigningIn}
          onPress={signIn}
          className="grow"
        />
      </View>
    </Card>
  );
}

/** Invites a guest who has finished a session to sign in, until they dismiss it. */
export function SignInPrompt() {
  const { status } = useAccount();
  const { signInPrompt } = useSync();
  const { isDismissed } = useStore(signInPrompt);
  const { showWriteError } = useToast();
  if (status !== 'guest' || isDismissed) {
    return null;
  }
  return (
    <PromptCard
      onDismiss={() =>
        signInPrompt
          .updateState(() => ({ isDismissed: true }))
          .catch(showWriteError)
      }
    />
  );
}
