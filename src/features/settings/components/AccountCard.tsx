import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { Card, Icon, Tag, Text } from '../../../shared/ui';
import type { Account } from '../../auth';

export function AccountCard({ account }: { account: Account }) {
  return (
    <Card accessible className="flex-row items-center gap-4">
      <View className="rounded-full bg-accent p-3.5">
        <Icon glyph={UserRound} color="accent-foreground" size={28} />
      </View>
      <View className="flex-1 items-start gap-1">
        <Text size="lg" isBold className="max-w-full">
          {account.displayName ?? 'あなたのアカウント'}
        </Text>
        {account.status === 'signedIn' ? (
          <Tag label="ログイン中" tone="success" />
        ) : (
          <Tag label="ログアウト済み" tone="warning" />
        )}
      </View>
    </Card>
  );
}
