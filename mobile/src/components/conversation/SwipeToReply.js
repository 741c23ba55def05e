import { useMemo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { nudge } from '../../device/haptics';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';

const REPLY_DISTANCE = 56;
const FURTHEST = 80;

function Arrow({ shift }) {
  const opacity = shift.interpolate({ inputRange: [-REPLY_DISTANCE, 0], outputRange: [1, 0] });
  return (
    <Animated.View style={[styles.arrow, { opacity, backgroundColor: useColors().otherBubble }]}>
      <Icon name="reply" size={20} tone="accent" />
    </Animated.View>
  );
}

/** Leftwards, because a swipe to the right goes back on iOS. */
export function SwipeToReply({ enabled, onReply, children }) {
  const [shift] = useState(() => new Animated.Value(0));
  const [isSwiping, setSwiping] = useState(false);

  const swipe = useMemo(() => {
    // An object, because Reanimated's compiler gives each callback its own copy of a variable.
    const drag = { isFarEnough: false };
    return Gesture.Pan()
      .enabled(enabled)
      .runOnJS(true)
      .activeOffsetX(-12)
      .failOffsetX(12)
      .failOffsetY([-12, 12])
      .onStart(() => setSwiping(true))
      .onUpdate(({ translationX }) => {
        if (!drag.isFarEnough && translationX <= -REPLY_DISTANCE) nudge();
        drag.isFarEnough = translationX <= -REPLY_DISTANCE;
        shift.setValue(Math.min(0, Math.max(-FURTHEST, translationX)));
      })
      .onEnd((_event, isCompleted) => {
        if (drag.isFarEnough && isCompleted) onReply();
        drag.isFarEnough = false;
        Animated.timing(shift, { toValue: 0, duration: 140, useNativeDriver: false }).start(() =>
          setSwiping(false),
        );
      });
  }, [enabled, onReply, shift]);

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.track}>
        {isSwiping ? <Arrow shift={shift} /> : null}
        <Animated.View style={{ transform: [{ translateX: shift }] }}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { justifyContent: 'center' },
  arrow: { position: 'absolute', right: 12, padding: 6, borderRadius: 16 },
});
