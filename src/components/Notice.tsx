import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {
  colors,
  MAX_CONTROL_FONT_SCALE,
  radii,
  shadows,
  sizes,
  spacing,
} from '@/theme';

import {Icon} from './Icon';
import type {IconName} from './icons';
import {type Tone, TONES} from './tones';
import {Touchable} from './Touchable';
import {Typography} from './Typography';

export interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  /** Follows the message as a link, and makes the whole notice its touch target. */
  action?: {label: string; onPress: () => void};
  /** Adds the shadow of an element over the map. */
  isFloating?: boolean;
}

export function Notice({
  tone,
  message,
  icon = tone === 'error' ? 'circleAlert' : 'info',
  action,
  isFloating,
}: NoticeProps): ReactElement {
  const isAlert = tone === 'error' || tone === 'warning';
  useAnnouncement(isAlert ? message : undefined);
  const color = tone === 'info' ? 'codeBackground' : TONES[tone].content;
  const style = [
    styles.notice,
    {backgroundColor: colors[TONES[tone].fill]},
    isFloating && styles.floating,
  ];
  const content = (
    <>
      <Icon name={icon} color={color} />
      <Typography
        variant="notice"
        color={color}
        maxFontSizeMultiplier={isFloating ? MAX_CONTROL_FONT_SCALE : undefined}>
        {message}
        {action && (message.endsWith('.') ? ' ' : '\n')}
        {action && (
          <Typography variant="label" color={color} style={styles.link}>
            {action.label}
          </Typography>
        )}
      </Typography>
    </>
  );

  return (
    <View role={isAlert ? 'alert' : undefined}>
      {action ? (
        <Touchable onPress={action.onPress} style={style}>
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radii.input,
    flexDirection: 'row',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.md + 2,
  },
  floating: {boxShadow: shadows.floating},
  link: {textDecorationLine: 'underline'},
});
