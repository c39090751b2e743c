import {useAtom} from 'jotai';
import {RESET} from 'jotai/utils';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {recentSearchesAtom} from '@/atoms/recentSearches';
import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {TextButton} from '@/components/TextButton';
import {Touchable} from '@/components/Touchable';
import {Typography} from '@/components/Typography';
import {spellCode} from '@/domain/addressCode';
import {colors, MAX_CONTROL_FONT_SCALE, sizes, spacing} from '@/theme';

interface RecentSearchesProps {
  onSearch: (code: string) => void;
  onEdit: (code: string) => void;
}

export function RecentSearches({
  onSearch,
  onEdit,
}: RecentSearchesProps): ReactElement {
  const {t} = useTranslation();
  const [codes, setCodes] = useAtom(recentSearchesAtom);
  return (
    <View>
      <View style={styles.row}>
        <Typography role="heading" variant="label" color="textStrong">
          {t('search.recent')}
        </Typography>
        <TextButton
          label={t('search.clearRecent')}
          onPress={() => setCodes(RESET)}
        />
      </View>
      {codes.map(code => (
        <View key={code} style={[styles.row, styles.divider]}>
          <Touchable
            aria-label={spellCode(code)}
            onPress={() => onSearch(code)}
            style={styles.entry}>
            <Icon name="history" color="textSecondary" />
            <Typography
              variant="code"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {code}
            </Typography>
          </Touchable>
          <IconButton
            icon="arrowUpLeft"
            color="textSecondary"
            label={t('search.fillRecent', {characters: spellCode(code)})}
            onPress={() => onEdit(code)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  divider: {borderBottomColor: colors.divider, borderBottomWidth: 1},
  entry: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.button,
  },
});
