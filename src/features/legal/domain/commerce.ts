import type { SellerDetails } from '../../../shared/application/AppConfig';
import type { Clause } from './Clause';

export function listCommerceClauses(seller: SellerDetails): Clause[] {
  return [
    { heading: '販売事業者', body: seller.name },
    { heading: '代表者', body: seller.representative },
    { heading: '所在地', body: seller.address },
    { heading: '電話番号', body: seller.phone },
    { heading: 'メールアドレス', body: seller.email },
    { heading: '販売価格', body: '購入画面に税込みで表示します。' },
    {
      heading: '価格以外に必要な費用',
      body: 'アプリのダウンロードや同期にかかる通信料',
    },
    {
      heading: '支払いの方法と時期',
      body: 'App StoreまたはGoogle Playに登録した方法で、購入時に請求されます。月額プランは、解約するまで1か月ごとの更新時にも請求されます。',
    },
    { heading: '提供の時期', body: '支払いの完了後、すぐに使えます。' },
    {
      heading: '解約と返金',
      body: '月額プランは、期間が終わる24時間前までにストアの定期購入の設定から解約すると、次回から更新されません。デジタルコンテンツのため、購入後の返品や日割りの返金はできません。ただし、各ストアの返金の規定が適用されます。',
    },
    {
      heading: '動作環境',
      body: '対応するOSは、ストアのアプリのページに表示します。',
    },
  ];
}
