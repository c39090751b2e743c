import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {spacing} from '@/theme';

import {Typography} from './Typography';

interface MessageProps extends PropsWithChildren {
  artwork: ReactNode;
  title: string;
  body: string;
  /** `large` is a screen's subject; `small` sits in a sheet or a panel. */
  size?: 'small' | 'medium' | 'large';
}

/** A centred empty, error or success state. `children` are its actions. */
export function Message({
  artwork,
  title,
  body,
  size = 'medium',
  children,
}: MessageProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={[styles.message, size === 'small' && styles.small]}>
      {artwork}
      <View style={styles.text}>
        <Typography
          role="heading"
          variant={size === 'large' ? 'headline' : 'title'}
          isCentered>
          {title}
        </Typography>
        <Typography
          variant={size === 'small' ? 'secondary' : 'body'}
          color="textSecondary"
          isCentered>
          {body}
        </Typography>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {alignItems: 'center', gap: spacing.gutter},
  small: {gap: spacing.md},
  text: {gap: spacing.xs + 2, maxWidth: 330, width: '100%'},
});
