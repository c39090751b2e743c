import {useCallback} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import Toast from 'react-native-root-toast';

import {colors, radii, spacing, typography} from '@/theme';

/** Clears the footer buttons and the tab bar. */
const BOTTOM_OFFSET = 150;
const DURATION_MS = 3000;

export function useToast(): (message: string) => void {
  return useCallback(message => {
    AccessibilityInfo.announceForAccessibility(message);
    Toast.show(message, {
      backgroundColor: colors.text,
      containerStyle: styles.container,
      duration: DURATION_MS,
      opacity: 1,
      position: -BOTTOM_OFFSET,
      shadow: false,
      textStyle: typography.notice,
    });
  }, []);
}

const styles = StyleSheet.create({
  container: {
    borderRadius: radii.input,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
