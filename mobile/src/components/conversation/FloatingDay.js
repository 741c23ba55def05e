import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayPill } from './Markers';

const LINGER_MS = 1200;

/** Names the day at the top of the list, from `ref.show(row)` until scrolling has paused. */
export function FloatingDay({ ref }) {
  const [time, setTime] = useState(null);
  const timer = useRef(null);

  useImperativeHandle(
    ref,
    () => ({
      show(row) {
        clearTimeout(timer.current);
        setTime(row.type === 'day' ? null : row.time);
        timer.current = setTimeout(() => setTime(null), LINGER_MS);
      },
    }),
    [],
  );

  if (time === null) return null;
  return (
    <View aria-hidden style={styles.top}>
      <DayPill time={time} isFloating />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
