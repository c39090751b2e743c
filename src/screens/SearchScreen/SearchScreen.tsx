import {useFocusEffect} from '@react-navigation/native';
import {useAtomValue, useSetAtom} from 'jotai';
import {type ReactElement, useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, TextInput, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {addRecentSearchAtom, recentSearchesAtom} from '@/atoms/recentSearches';
import {Button} from '@/components/Button';
import {FieldError} from '@/components/form/FieldError';
import {IconButton} from '@/components/IconButton';
import {IconDisc} from '@/components/IconDisc';
import {Content} from '@/components/layout/Content';
import {Screen} from '@/components/layout/Screen';
import {Message} from '@/components/Message';
import {SearchBar} from '@/components/SearchBar';
import {parseSearchQuery, type SearchError} from '@/domain/searchQuery';
import type {ScreenProps} from '@/navigation/routes';
import {useServices} from '@/services';
import {colors, fonts, MAX_CONTROL_FONT_SCALE, sizes, spacing} from '@/theme';

import {RecentSearches} from './components/RecentSearches';
import {Suggestion} from './components/Suggestion';

export function SearchScreen({
  navigation,
  route,
}: ScreenProps<'Search'>): ReactElement {
  const {t} = useTranslation();
  const {clipboard} = useServices();
  const {bottom} = useSafeAreaInsets();
  const inputRef = useRef<TextInput>(null);
  // Kept as typed: rewriting a controlled input duplicates letters on Android.
  const [query, setQuery] = useState(route.params?.query ?? '');
  const [error, setError] = useState<SearchError | null>(null);
  const hasRecentSearches = useAtomValue(recentSearchesAtom).length > 0;
  const addRecentSearch = useSetAtom(addRecentSearchAtom);

  useFocusEffect(useCallback(() => inputRef.current?.focus(), []));

  function editQuery(text: string): void {
    setQuery(text);
    setError(null);
    inputRef.current?.focus();
  }

  function submitQuery(text: string): void {
    const parsed = parseSearchQuery(text);
    if ('error' in parsed) {
      setQuery(text);
      setError(parsed.error);
      return;
    }
    Keyboard.dismiss();
    setQuery(parsed.code);
    setError(null);
    addRecentSearch(parsed.code);
    navigation.navigate('SearchResult', {code: parsed.code});
  }

  return (
    <Screen>
      <View style={styles.header}>
        <SearchBar borderColor={error ? 'error' : 'primary'}>
          <IconButton
            icon="arrowLeft"
            label={t('actions.back')}
            onPress={navigation.goBack}
          />
          <TextInput
            ref={inputRef}
            aria-label={t('search.inputLabel')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            autoFocus
            enterKeyHint="search"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            placeholder={t('search.placeholder')}
            placeholderTextColor={colors.textSecondary}
            submitBehavior="submit"
            value={query}
            onChangeText={editQuery}
            onSubmitEditing={() => submitQuery(query)}
            style={[styles.input, query !== '' && styles.code]}
          />
          {query !== '' && (
            <IconButton
              icon="x"
              color="textSecondary"
              label={t('search.clearInput')}
              onPress={() => editQuery('')}
            />
          )}
        </SearchBar>
      </View>
      <Content style={{paddingBottom: bottom + spacing.lg}}>
        {error && <FieldError message={t(`search.errors.${error.reason}`)} />}
        {error?.suggestions.map(code => (
          <Suggestion
            key={code}
            code={code}
            onPress={() => submitQuery(code)}
          />
        ))}
        {hasRecentSearches ? (
          <RecentSearches onSearch={submitQuery} onEdit={editQuery} />
        ) : (
          <View style={styles.empty}>
            <Message
              size="small"
              artwork={<IconDisc icon="search" tone="info" />}
              title={t('search.emptyTitle')}
              body={t('search.emptyBody')}>
              <Button
                isCompact
                variant="tonal"
                icon="clipboardPaste"
                label={t('search.paste')}
                onPress={() => clipboard.readText().then(submitQuery)}
              />
            </Message>
          </View>
        )}
      </Content>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  input: {
    color: colors.text,
    flex: 1,
    fontFamily: fonts.regular,
    fontSize: 16,
    height: sizes.touchTarget,
    minWidth: 0,
    padding: 0,
  },
  code: {fontFamily: fonts.mono, fontSize: 17, letterSpacing: 1},
  empty: {paddingTop: spacing.xl},
});
