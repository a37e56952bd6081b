import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useReducer } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../../../shared/context/device';
import type { Timestamp } from '../../../../shared/domain/time';
import { Icon, Text } from '../../../../shared/ui';
import { getRemainingMs } from '../../domain/ExamSession';

const WARNING_THRESHOLD_SEC = 10 * 60;

/** Holds the ticking state itself, so a tick re-renders nothing else. */
export function Countdown({ deadlineAt }: { deadlineAt: Timestamp }) {
  const { clock } = useDevice();
  const [, renderTick] = useReducer((tickCount: number) => tickCount + 1, 0);
  const remainingMs = getRemainingMs(deadlineAt, clock.getTime());

  useEffect(() => {
    const timer = setTimeout(renderTick, remainingMs % 1000 || 1000);
    return () => clearTimeout(timer);
  });

  const remainingSec = Math.ceil(remainingMs / 1000);
  const minutes = Math.floor(remainingSec / 60);
  const color =
    remainingSec <= WARNING_THRESHOLD_SEC ? 'destructive' : 'foreground';
  return (
    <View
      accessible
      role="timer"
      aria-label={`残り${Math.ceil(remainingSec / 60)}分`}
      className="flex-1 flex-row items-center gap-1"
    >
      <Icon glyph={Timer} color={color} />
      <Text isBold color={color}>
        {`${minutes}:${String(remainingSec % 60).padStart(2, '0')}`}
      </Text>
    </View>
  );
}
