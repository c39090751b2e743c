import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Icon} from '@/components/Icon';
import {Logo} from '@/components/Logo';
import {SearchBar} from '@/components/SearchBar';
import {Touchable} from '@/components/Touchable';
import {Typography} from '@/components/Typography';
import {useIsCompactScreen} from '@/hooks/useIsCompactScreen';
import {MAX_CONTROL_FONT_SCALE, sizes, spacing} from '@/theme';

export function SearchButton({onPress}: {onPress: () => void}): ReactElement {
  const {t} = useTranslation();
  const isCompact = useIsCompactScreen();
  return (
    <SearchBar>
      <Touchable onPress={onPress} style={styles.button}>
        <Logo size={32} isRound />
        <Typography
          color="textSecondary"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          numberOfLines={1}
          style={styles.text}>
          {t('search.placeholder')}
        </Typography>
        {!isCompact && <Icon name="search" color="textSecondary" />}
      </Touchable>
    </SearchBar>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    height: sizes.touchTarget,
    paddingLeft: spacing.xs,
    paddingRight: 10,
  },
  text: {flex: 1},
});
