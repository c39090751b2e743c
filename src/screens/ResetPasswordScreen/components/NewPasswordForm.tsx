import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useRequestResetCode, useResetPassword} from '@/api/account';
import type {AuthSession} from '@/api/generated/schema';
import {AuthLayout} from '@/components/auth/AuthLayout';
import {Button} from '@/components/Button';
import {FormError} from '@/components/form/FormError';
import {PasswordField} from '@/components/form/PasswordField';
import {TextField} from '@/components/form/TextField';
import {TextButton} from '@/components/TextButton';
import {normalizeIdentifier} from '@/domain/identifier';
import {useErrorMessage} from '@/hooks/useErrorMessage';
import {useInputRules} from '@/hooks/useInputRules';
import {useSubmit} from '@/hooks/useSubmit';
import {useToast} from '@/hooks/useToast';

interface NewPasswordFormProps {
  email: string;
  onChangeEmail: () => void;
  onSuccess: (session: AuthSession) => void;
}

export function NewPasswordForm({
  email,
  onChangeEmail,
  onSuccess,
}: NewPasswordFormProps): ReactElement {
  const {t} = useTranslation();
  const rules = useInputRules();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const requestCode = useRequestResetCode();
  const resetPassword = useResetPassword();
  const form = useForm({defaultValues: {resetCode: '', password: ''}});
  const submitForm = useSubmit(
    form,
    async values => {
      const session = await resetPassword.mutateAsync({
        email,
        password: values.password,
        resetCode: normalizeIdentifier(values.resetCode),
      });
      showToast(t('resetPassword.done'));
      onSuccess(session);
    },
    {invalid_reset_code: 'resetCode'},
  );

  function resendCode(): void {
    form.clearErrors();
    requestCode.mutate(
      {email},
      {
        onSuccess: () => showToast(t('resetPassword.resent')),
        onError: error =>
          form.setError('root', {message: getErrorMessage(error)}),
      },
    );
  }

  return (
    <FormProvider {...form}>
      <AuthLayout
        barVariant="back"
        title={t('resetPassword.sentTitle')}
        subtitle={t('resetPassword.sentSubtitle', {email})}
        submitButton={
          <Button
            label={t('resetPassword.submit')}
            isLoading={resetPassword.isPending}
            onPress={submitForm}
          />
        }
        alternatives={
          <View>
            <TextButton
              label={t('resetPassword.resend')}
              isDisabled={requestCode.isPending}
              onPress={resendCode}
            />
            <TextButton
              label={t('resetPassword.changeEmail')}
              onPress={onChangeEmail}
            />
          </View>
        }>
        <TextField
          isCode
          name="resetCode"
          label={t('resetPassword.code')}
          rule={rules.resetCode}
          autoComplete="one-time-code"
          enterKeyHint="next"
          inputMode="numeric"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          isNew
          label={t('resetPassword.newPassword')}
          onSubmit={submitForm}
        />
        <FormError />
      </AuthLayout>
    </FormProvider>
  );
}
