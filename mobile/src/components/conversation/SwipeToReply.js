import { useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { nudge } from '../../device/haptics';
import { useVoicePlayback } from '../../stores/voicePlayback';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';
import { useOpenConversation, useView } from './viewState';

const REPLY_DISTANCE = 56;
const FURTHEST = 80;

/** Leftwards, because a swipe to the right goes back on iOS. */
function createSwipe({ view, actions }) {
  const pull = new Animated.Value(0);
  pull.addListener(({ value }) => view.setState({ pull: value }));
  const isFarEnough = () => view.getState().pull >= REPLY_DISTANCE;
  // An object, because the worklets plugin copies the variables that a gesture's callback uses.
  const origin = { x: 0 };

  // From the touch, not from activation: a busy device may report a whole flick as one move.
  function follow({ absoluteX }) {
    if (!view.getState().swiped) return;
    const distance = origin.x - absoluteX;
    if (!isFarEnough() && distance >= REPLY_DISTANCE) nudge();
    pull.setValue(Math.max(0, Math.min(FURTHEST, distance)));
  }

  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-12)
    .failOffsetX(12)
    .failOffsetY([-12, 12])
    .onBegin(({ absoluteX }) => {
      origin.x = absoluteX;
    })
    .onStart((event) => {
      view.setState(({ touched }) => ({ swiped: touched }));
      follow(event);
    })
    .onUpdate(follow)
    .onEnd((_event, isCompleted) => {
      if (isCompleted && isFarEnough()) actions.reply(view.getState().swiped);
      Animated.timing(pull, { toValue: 0, duration: 140, useNativeDriver: false }).start();
    })
    .onFinalize(() => view.setState({ touched: null }));
}

/** One gesture serves the whole list, since one for each row made a chat slow to open. */
export function SwipeArea({ enabled, children }) {
  const parts = useOpenConversation();
  const swipe = useMemo(() => createSwipe(parts).enabled(enabled), [parts, enabled]);
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y" userSelect={enabled ? 'none' : 'auto'}>
      <View collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

function Arrow({ pull }) {
  const opacity = Math.min(1, pull / REPLY_DISTANCE);
  return (
    <View style={[styles.arrow, { opacity, backgroundColor: useColors().otherBubble }]}>
      <Icon name="reply" size={20} tone="accent" />
    </View>
  );
}

/** Follows a swipe that began on it. */
export function Swipeable({ message, children }) {
  const { view } = useOpenConversation();
  const pull = useView((state) => (state.swiped === message ? state.pull : 0));

  function noteTouch() {
    // A drag across the voice note that is being heard seeks.
    const canReply =
      message.id && !message.deletedAt && useVoicePlayback.getState().id !== message.id;
    view.setState({ touched: canReply ? message : null });
    return false;
  }

  return (
    <View
      onStartShouldSetResponderCapture={noteTouch}
      style={[styles.track, pull > 0 && { transform: [{ translateX: -pull }] }]}
    >
      {children}
      {pull > 0 ? <Arrow pull={pull} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  track: { justifyContent: 'center', touchAction: 'pan-y pinch-zoom' },
  arrow: { position: 'absolute', right: -44, padding: 6, borderRadius: 16 },
});
