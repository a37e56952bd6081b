import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useStore } from '../../../shared/hooks/useStore';
import { queryKeys } from '../../../shared/queryKeys';
import { useToast } from '../../../shared/ui';
import type { PlanKind } from '../domain/Entitlement';
import { useProAccess } from './useProAccess';

export function usePaywall(onUnlocked?: () => void) {
  const proAccess = useProAccess();
  const { isPro, entitlement } = useStore(proAccess.status);
  const { showToast, showError } = useToast();
  const [isUpgrade] = useState(isPro && entitlement.kind === 'monthly');
  const [selectedKind, selectKind] = useState<PlanKind>('lifetime');

  // Follows the entitlement, because a pending payment completes outside `purchase`.
  const isUnlocked = isPro && (!isUpgrade || entitlement.kind === 'lifetime');
  useFocusEffect(
    useCallback(() => {
      if (isUnlocked) {
        onUnlocked?.();
      }
    }, [isUnlocked, onUnlocked]),
  );

  const productsQuery = useQuery({
    queryKey: queryKeys.storeProducts(),
    queryFn: () => proAccess.billingService.getProducts(),
  });
  const products = productsQuery.data?.filter(
    product => !isUpgrade || product.kind === 'lifetime',
  );

  const purchase = useMutation({
    mutationFn: (kind: PlanKind) => proAccess.purchasePlan(kind),
    onSuccess: status => {
      if (status === 'pending') {
        showToast({
          message: 'お支払いの確認待ちです。完了するとProが使えます。',
        });
      } else if (status === 'purchased') {
        showToast({
          message: isUpgrade
            ? '買い切りプランになりました。月額プランは自動では止まらないため、ストアで解約してください。'
            : 'Proが使えるようになりました。',
        });
      }
    },
    onError: () =>
      showError(
        '購入を完了できませんでした。通信状況を確認して、もう一度お試しください。',
      ),
  });

  const restore = useMutation({
    mutationFn: () => proAccess.restorePurchases(),
    onSuccess: status => {
      if (status.isPro) {
        showToast({ message: '購入を復元しました。' });
      } else {
        showToast({ message: '復元できる購入は見つかりませんでした。' });
      }
    },
    onError: () =>
      showError(
        '購入を復元できませんでした。通信状況を確認して、もう一度お試しください。',
      ),
  });

  return {
    products,
    isLoadingProducts: productsQuery.isFetching,
    reloadProducts: productsQuery.refetch,
    selectedProduct: products?.find(product => product.kind === selectedKind),
    selectKind,
    isUpgrade,
    isBusy: purchase.isPending || restore.isPending,
    purchasePlan: () => purchase.mutate(selectedKind),
    restorePurchases: () => restore.mutate(),
  };
}
