import { useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useColors } from '../../theme/useColors';

/** A tint behind a row that lingers, then fades. It shows again for each new `occasion`. */
export function Flash({ occasion }) {
  const [opacity] = useState(() => new Animated.Value(1));
  const backgroundColor = useColors().highlight;

  useEffect(() => {
    opacity.setValue(1);
    const fade = Animated.timing(opacity, {
      toValue: 0,
      delay: 1600,
      duration: 900,
      useNativeDriver: false,
    });
    fade.start();
    return () => fade.stop();
  }, [opacity, occasion]);

  return <Animated.View style={[StyleSheet.absoluteFill, { opacity, backgroundColor }]} />;
}
