import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useGoogleSignIn} from '@/api/account';
import type {AuthSession} from '@/api/generated/schema';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {Typography} from '@/components/Typography';
import {useErrorMessage} from '@/hooks/useErrorMessage';
import {useExclusiveAction} from '@/hooks/useExclusiveAction';
import {useServices} from '@/services';
import {colors, spacing} from '@/theme';

import {GoogleMark} from './GoogleMark';

export function GoogleSignInSection({
  onSuccess,
}: {
  onSuccess: (session: AuthSession) => void;
}): ReactElement | null {
  const {t} = useTranslation();
  const {googleSignIn} = useServices();
  const getErrorMessage = useErrorMessage();
  const signIn = useGoogleSignIn();
  const startSignIn = useExclusiveAction(async () => {
    // `signIn.error` shows a failure.
    const session = await signIn.mutateAsync().catch(() => null);
    if (session) {
      onSuccess(session);
    }
  });
  if (!googleSignIn.isAvailable) {
    return null;
  }

  return (
    <>
      <View style={styles.separator}>
        <View style={styles.line} />
        <Typography variant="secondary" color="textSecondary">
          {t('auth.or')}
        </Typography>
        <View style={styles.line} />
      </View>
      {signIn.error && (
        <Notice tone="error" message={getErrorMessage(signIn.error)} />
      )}
      {signIn.data === null && (
        <Notice tone="neutral" message={t('auth.googleCancelled')} />
      )}
      <Button
        label={t('auth.google')}
        variant="outlined"
        leading={<GoogleMark />}
        isLoading={signIn.isPending}
        onPress={startSignIn}
      />
    </>
  );
}

const styles = StyleSheet.create({
  separator: {alignItems: 'center', flexDirection: 'row', gap: spacing.md},
  line: {backgroundColor: colors.outline, flex: 1, height: 1},
});
