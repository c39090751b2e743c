import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {Typography} from '@/components/Typography';
import {MAX_CONTROL_FONT_SCALE, sizes, spacing} from '@/theme';

interface AppBarProps extends PropsWithChildren {
  title?: string;
  variant?: 'back' | 'close';
}

/** `children` sit at the trailing edge. */
export function AppBar({
  title,
  variant = 'back',
  children,
}: AppBarProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={variant === 'back' ? 'arrowLeft' : 'x'}
        label={t(`actions.${variant}`)}
        onPress={navigation.goBack}
      />
      {title && (
        <Typography
          role="heading"
          variant="appBar"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          numberOfLines={1}
          style={styles.title}>
          {title}
        </Typography>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    height: sizes.button,
    paddingLeft: spacing.xs,
    paddingRight: spacing.gutter,
  },
  title: {flex: 1, marginRight: spacing.md},
});
