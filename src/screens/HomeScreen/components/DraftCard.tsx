import {useAtom, useAtomValue} from 'jotai';
import {RESET} from 'jotai/utils';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {isOfflineAtom} from '@/atoms/connectivity';
import {draftAtom} from '@/atoms/draft';
import {Button} from '@/components/Button';
import {ConfirmDialog} from '@/components/ConfirmDialog';
import {IconButton} from '@/components/IconButton';
import {Typography} from '@/components/Typography';
import {useStartCreation} from '@/hooks/useStartCreation';
import {colors, radii, shadows, spacing} from '@/theme';

/** Offers the saved draft. One whose purchase has no outcome yet cannot be discarded. */
export function DraftCard(): ReactElement | null {
  const {t} = useTranslation();
  const [draft, setDraft] = useAtom(draftAtom);
  const isOffline = useAtomValue(isOfflineAtom);
  const startCreation = useStartCreation();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!draft) {
    return null;
  }

  return (
    <View style={styles.card}>
      <View style={styles.text}>
        <Typography variant="label">
          {t(draft.isSubmitted ? 'home.submittedTitle' : 'home.draftTitle')}
        </Typography>
        <Typography variant="secondary" color="textSecondary" numberOfLines={1}>
          {draft.label.trim() || t('address.country', draft.country)}
        </Typography>
      </View>
      <Button
        isCompact
        variant="tonal"
        label={t(draft.isSubmitted ? 'home.check' : 'home.resume')}
        isDisabled={isOffline}
        onPress={startCreation}
      />
      {!draft.isSubmitted && (
        <IconButton
          icon="trash"
          color="textSecondary"
          label={t('home.discard')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('home.discardTitle')}
        paragraphs={[t('home.discardBody')]}
        confirmLabel={t('home.discard')}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          setDraft(RESET);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
    flexDirection: 'row',
    padding: spacing.sm,
  },
  text: {flex: 1, paddingHorizontal: spacing.sm},
});
