import { View } from 'react-native';
import { useAppNavigation } from '../../../../shared/navigation';
import { Text, TextLinkButton } from '../../../../shared/ui';
import { LEGAL_DOCUMENTS } from '../../../legal';

export function PurchaseTerms() {
  const navigation = useAppNavigation();
  return (
    <View>
      <Text size="xs" color="muted-foreground" className="px-1">
        どちらのプランでも使える機能は同じです。代金はストアのアカウントに請求されます。月額プランは、期間が終わる24時間前までに解約しないと、同じ価格で1か月ごとに自動更新されます。解約はストアの定期購入の設定からでき、解約後も期間の終わりまで使えます。アプリを削除しても解約にはなりません。
      </Text>
      <View className="flex-row flex-wrap justify-center">
        {LEGAL_DOCUMENTS.map(({ documentId, title }) => (
          <TextLinkButton
            key={documentId}
            label={title}
            onPress={() => navigation.navigate('LegalDocument', { documentId })}
          />
        ))}
      </View>
    </View>
  );
}
