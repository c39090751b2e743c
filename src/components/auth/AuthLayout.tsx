import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppBar} from '@/components/layout/AppBar';
import {Content} from '@/components/layout/Content';
import {Footer} from '@/components/layout/Footer';
import {Screen} from '@/components/layout/Screen';
import {Logo} from '@/components/Logo';
import {Typography} from '@/components/Typography';
import {useIsCompactScreen} from '@/hooks/useIsCompactScreen';
import {useIsKeyboardVisible} from '@/hooks/useIsKeyboardVisible';
import {spacing} from '@/theme';

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  barVariant?: 'back' | 'close';
  /** Follows the fields, and docks above the keyboard while that is open. */
  submitButton: ReactNode;
  /** Other ways forward, below the submit button. */
  alternatives?: ReactNode;
}

export function AuthLayout({
  title,
  subtitle,
  barVariant = 'close',
  submitButton,
  alternatives,
  children,
}: AuthLayoutProps): ReactElement {
  const {bottom} = useSafeAreaInsets();
  const isCompact = useIsCompactScreen();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <Screen>
      <AppBar variant={barVariant} />
      <Content style={{paddingBottom: bottom + spacing.sm}}>
        {!isCompact && <Logo size={56} />}
        <View style={[styles.heading, !isCompact && styles.spacious]}>
          <Typography role="heading" variant="headline">
            {title}
          </Typography>
          <Typography color="textSecondary">{subtitle}</Typography>
        </View>
        {children}
        {!isKeyboardVisible && submitButton}
        {alternatives}
      </Content>
      {isKeyboardVisible && <Footer hasDivider>{submitButton}</Footer>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {gap: spacing.xs},
  spacious: {marginBottom: spacing.md},
});
