import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {TextButton} from '@/components/TextButton';
import {Typography} from '@/components/Typography';
import {spacing} from '@/theme';

interface AuthSwitchProps {
  question: string;
  label: string;
  onPress: () => void;
}

/** The link between Sign in and Sign up, at the bottom of the screen. */
export function AuthSwitch({
  question,
  label,
  onPress,
}: AuthSwitchProps): ReactElement {
  return (
    <View style={styles.row}>
      <Typography variant="secondary" color="textSecondary">
        {question}
      </Typography>
      <TextButton label={label} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    marginTop: 'auto',
  },
});
