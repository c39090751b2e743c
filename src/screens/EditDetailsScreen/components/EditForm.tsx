import {type NavigationAction, useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';

import type {OwnedAddress} from '@/api/generated/schema';
import {useUpdateAddress} from '@/api/ownedAddresses';
import {Button} from '@/components/Button';
import {CodeDisplay} from '@/components/CodeDisplay';
import {ConfirmDialog} from '@/components/ConfirmDialog';
import {AddressFields} from '@/components/form/AddressFields';
import {FormError} from '@/components/form/FormError';
import {Icon} from '@/components/Icon';
import {AppBar} from '@/components/layout/AppBar';
import {Content} from '@/components/layout/Content';
import {Footer} from '@/components/layout/Footer';
import {Screen} from '@/components/layout/Screen';
import {Typography} from '@/components/Typography';
import {findChangedDetails, pickDetails} from '@/domain/address';
import {useExitGuard} from '@/hooks/useExitGuard';
import {useSignInOnExpiry} from '@/hooks/useSignInOnExpiry';
import {useSubmit} from '@/hooks/useSubmit';
import {useToast} from '@/hooks/useToast';
import {colors, radii, spacing} from '@/theme';

export function EditForm({address}: {address: OwnedAddress}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const signInOnExpiry = useSignInOnExpiry();
  const update = useUpdateAddress(address.code);
  const [initialDetails] = useState(() => pickDetails(address));
  const form = useForm({defaultValues: initialDetails});
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);

  const submitForm = useSubmit(form, async values => {
    const changes = findChangedDetails(initialDetails, values);
    await signInOnExpiry(update.mutateAsync(changes));
  });

  useExitGuard(form.formState.isDirty && !update.isSuccess, action => {
    Keyboard.dismiss();
    setExitAction(action);
  });

  // Leaves from an effect, after the render that lifts the exit guard.
  useEffect(() => {
    if (update.isSuccess) {
      showToast(t('editDetails.saved'));
      navigation.goBack();
    }
  }, [navigation, showToast, t, update.isSuccess]);

  return (
    <FormProvider {...form}>
      <Screen>
        <AppBar title={t('editDetails.title')} />
        <Content>
          <View style={styles.permanent}>
            <CodeDisplay code={address.code} />
            <Typography
              variant="secondary"
              color="textSecondary"
              style={styles.note}>
              {t('editDetails.permanence')}
            </Typography>
            <Icon name="lock" color="textSecondary" size={18} />
          </View>
          <AddressFields />
        </Content>
        <Footer hasDivider>
          <FormError />
          <Button
            label={t('editDetails.save')}
            isLoading={update.isPending}
            onPress={submitForm}
          />
        </Footer>
      </Screen>
      <ConfirmDialog
        isVisible={exitAction !== null}
        title={t('editDetails.discardTitle')}
        paragraphs={[t('editDetails.discardBody')]}
        confirmLabel={t('editDetails.discard')}
        onCancel={() => setExitAction(null)}
        onConfirm={() => exitAction && navigation.dispatch(exitAction)}
      />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  permanent: {
    alignItems: 'center',
    backgroundColor: colors.surfaceVariant,
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
  },
  note: {flex: 1},
});
