import { useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';

// Leaves room for the note or error beneath a field.
const MARGIN = 32;

/**
 * A ScrollView that may hold text fields. When the keyboard shrinks it, Android and browsers keep
 * the focused field in view by themselves; iOS does not.
 */
export function FieldScrollView(props) {
  const [scroller, content, offset] = [useRef(null), useRef(null), useRef(0)];

  function revealField({ nativeEvent: { layout } }) {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + MARGIN - layout.height);
        if (y > offset.current) scroller.current?.scrollTo({ y, animated: false });
      },
      // The field is in another page or sheet.
      () => {},
    );
  }

  const onIos = Platform.OS === 'ios' && {
    ref: scroller,
    innerViewRef: content,
    onLayout: revealField,
    onScroll: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y),
  };
  return <ScrollView keyboardShouldPersistTaps="handled" {...onIos} {...props} />;
}
