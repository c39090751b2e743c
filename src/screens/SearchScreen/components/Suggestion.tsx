import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {CodeDisplay} from '@/components/CodeDisplay';
import {Icon} from '@/components/Icon';
import {Touchable} from '@/components/Touchable';
import {Typography} from '@/components/Typography';
import {spellCode} from '@/domain/addressCode';
import {colors, radii, spacing} from '@/theme';

interface SuggestionProps {
  code: string;
  onPress: () => void;
}

export function Suggestion({code, onPress}: SuggestionProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Touchable
      aria-label={t('search.suggestionLabel', {characters: spellCode(code)})}
      onPress={onPress}
      style={styles.row}>
      <View style={styles.content}>
        <Typography variant="notice" color="codeBackground">
          {t('search.didYouMean')}
        </Typography>
        <CodeDisplay code={code} />
      </View>
      <Icon name="chevronRight" color="codeBackground" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    backgroundColor: colors.primaryContainer,
    borderRadius: radii.input,
    flexDirection: 'row',
    padding: spacing.md,
  },
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
});
