import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {SearchBar} from '@/components/SearchBar';
import {Touchable} from '@/components/Touchable';
import {Typography} from '@/components/Typography';
import {spellCode} from '@/domain/addressCode';
import {MAX_CONTROL_FONT_SCALE, sizes} from '@/theme';

interface QueryBarProps {
  query: string;
  onEdit: () => void;
  onClose: () => void;
}

export function QueryBar({
  query,
  onEdit,
  onClose,
}: QueryBarProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <SearchBar>
      <IconButton
        icon="arrowLeft"
        label={t('actions.back')}
        onPress={navigation.goBack}
      />
      <Touchable
        aria-label={t('searchResult.queryLabel', {
          characters: spellCode(query),
        })}
        onPress={onEdit}
        style={styles.query}>
        <Typography
          variant="code"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          numberOfLines={1}>
          {query}
        </Typography>
      </Touchable>
      <IconButton
        icon="x"
        color="textSecondary"
        label={t('actions.close')}
        onPress={onClose}
      />
    </SearchBar>
  );
}

const styles = StyleSheet.create({
  query: {flex: 1, height: sizes.touchTarget, justifyContent: 'center'},
});
