import {type ReactElement, useEffect, useState} from 'react';
import {Animated, Easing, StyleSheet, View} from 'react-native';

import {Icon} from '@/components/Icon';
import {colors} from '@/theme';

const DIAMETER = 96;
const TURN_DURATION_MS = 1200;

export function ProgressRing(): ReactElement {
  const [turn] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const rotation = Animated.loop(
      Animated.timing(turn, {
        toValue: 1,
        duration: TURN_DURATION_MS,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    rotation.start();
    return () => rotation.stop();
  }, [turn]);

  const rotate = turn.interpolate({
    inputRange: [0, 1],
    outputRange: ['0deg', '360deg'],
  });
  return (
    <View style={styles.container}>
      <Animated.View style={[styles.ring, {transform: [{rotate}]}]} />
      <Icon name="creditCard" color="primary" size={36} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    height: DIAMETER,
    justifyContent: 'center',
    width: DIAMETER,
  },
  ring: {
    ...StyleSheet.absoluteFill,
    borderColor: colors.primaryOutline,
    borderRadius: DIAMETER / 2,
    borderTopColor: colors.primary,
    borderWidth: 5,
  },
});
