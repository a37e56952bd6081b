import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '../domain/time';

/**
 * Ignores touches briefly after it appears or its screen regains focus. Otherwise the second tap of
 * a double tap could start a purchase or confirm a deletion that the user has not seen.
 */
export function DoubleTapGuard({
  className = '',
  children,
}: PropsWithChildren<{ className?: string }>) {
  const navigation = useContext(NavigationContext);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    if (!isLaidOut) {
      return;
    }
    let timer: ReturnType<typeof setTimeout>;
    function blockTouches() {
      setIsBlocking(true);
      clearTimeout(timer);
      timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    }
    blockTouches();
    const unsubscribe = navigation?.addListener('focus', blockTouches);
    return () => {
      clearTimeout(timer);
      unsubscribe?.();
    };
  }, [isLaidOut, navigation]);

  return (
    <View
      onLayout={() => setIsLaidOut(true)}
      className={`${
        isBlocking ? 'pointer-events-none' : 'pointer-events-auto'
      } ${className}`}
    >
      {children}
    </View>
  );
}
