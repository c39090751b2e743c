import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useRequestResetCode} from '@/api/account';
import {AuthLayout} from '@/components/auth/AuthLayout';
import {Button} from '@/components/Button';
import {EmailField} from '@/components/form/EmailField';
import {FormError} from '@/components/form/FormError';
import {useSubmit} from '@/hooks/useSubmit';

interface RequestCodeFormProps {
  initialEmail: string;
  onSuccess: (email: string) => void;
}

export function RequestCodeForm({
  initialEmail,
  onSuccess,
}: RequestCodeFormProps): ReactElement {
  const {t} = useTranslation();
  const requestCode = useRequestResetCode();
  const form = useForm({defaultValues: {email: initialEmail}});
  const submitForm = useSubmit(form, async values => {
    await requestCode.mutateAsync(values);
    onSuccess(values.email.trim());
  });

  return (
    <FormProvider {...form}>
      <AuthLayout
        barVariant="back"
        title={t('resetPassword.title')}
        subtitle={t('resetPassword.subtitle')}
        submitButton={
          <Button
            label={t('resetPassword.send')}
            isLoading={requestCode.isPending}
            onPress={submitForm}
          />
        }>
        <EmailField enterKeyHint="send" onSubmitEditing={submitForm} />
        <FormError />
      </AuthLayout>
    </FormProvider>
  );
}
