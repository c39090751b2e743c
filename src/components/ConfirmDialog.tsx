import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Dialog, Portal} from 'react-native-paper';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useIsCompactScreen} from '@/hooks/useIsCompactScreen';
import {colors, radii, spacing} from '@/theme';

import {Button} from './Button';
import {IconDisc} from './IconDisc';
import {Notice} from './Notice';
import {Typography} from './Typography';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  paragraphs: string[];
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isLoading?: boolean;
  errorMessage?: string;
}

/** Asks before an action that destroys something. */
export function ConfirmDialog({
  isVisible,
  title,
  paragraphs,
  confirmLabel,
  onConfirm,
  onCancel,
  isLoading,
  errorMessage,
}: ConfirmDialogProps): ReactElement {
  const {t} = useTranslation();
  const isCompact = useIsCompactScreen();
  useAnnouncement(isVisible ? title : undefined);
  return (
    <Portal>
      <Dialog
        visible={isVisible}
        dismissable={!isLoading}
        onDismiss={onCancel}
        style={styles.dialog}>
        <View role="alertdialog" aria-label={title} style={styles.content}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.text}>
            {!isCompact && <IconDisc icon="trash" tone="error" />}
            <Typography role="heading" variant="title">
              {title}
            </Typography>
            {paragraphs.map(paragraph => (
              <Typography key={paragraph} color="textStrong">
                {paragraph}
              </Typography>
            ))}
          </ScrollView>
          <View style={styles.actions}>
            {errorMessage && <Notice tone="error" message={errorMessage} />}
            <Button
              label={confirmLabel}
              variant="destructive"
              isLoading={isLoading}
              onPress={onConfirm}
            />
            <Button
              label={t('actions.cancel')}
              variant="outlined"
              isDisabled={isLoading}
              onPress={onCancel}
            />
          </View>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    backgroundColor: colors.surface,
    borderRadius: radii.sheet,
    marginHorizontal: spacing.gutter,
    maxHeight: '96%',
  },
  content: {
    flexShrink: 1,
    gap: spacing.gutter,
    marginTop: 0,
    padding: spacing.xl,
  },
  text: {gap: spacing.md},
  actions: {gap: spacing.sm},
});
