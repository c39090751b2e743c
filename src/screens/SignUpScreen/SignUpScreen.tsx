import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useSignUp} from '@/api/account';
import {AuthLayout} from '@/components/auth/AuthLayout';
import {AuthSwitch} from '@/components/auth/AuthSwitch';
import {GoogleSignInSection} from '@/components/auth/GoogleSignInSection';
import {Button} from '@/components/Button';
import {EmailField} from '@/components/form/EmailField';
import {FormError} from '@/components/form/FormError';
import {PasswordField} from '@/components/form/PasswordField';
import {TextField} from '@/components/form/TextField';
import {useCompleteSignIn} from '@/hooks/useCompleteSignIn';
import {useInputRules} from '@/hooks/useInputRules';
import {useSubmit} from '@/hooks/useSubmit';
import type {ScreenProps} from '@/navigation/routes';

export function SignUpScreen({
  navigation,
  route: {params},
}: ScreenProps<'SignUp'>): ReactElement {
  const {t} = useTranslation();
  const rules = useInputRules();
  const signUp = useSignUp();
  const completeSignIn = useCompleteSignIn(params);
  const form = useForm({
    defaultValues: {displayName: '', email: params.email ?? '', password: ''},
  });
  const submitForm = useSubmit(
    form,
    async values => completeSignIn(await signUp.mutateAsync(values)),
    {email_in_use: 'email'},
  );

  function openSignIn(): void {
    navigation.replace('SignIn', {...params, email: form.getValues('email')});
  }

  return (
    <FormProvider {...form}>
      <AuthLayout
        title={t('signUp.title')}
        subtitle={t('signUp.subtitle')}
        submitButton={
          <Button
            label={t('actions.signUp')}
            isLoading={signUp.isPending}
            onPress={submitForm}
          />
        }
        alternatives={
          <>
            <GoogleSignInSection onSuccess={completeSignIn} />
            <AuthSwitch
              question={t('signUp.existingUser')}
              label={t('actions.signIn')}
              onPress={openSignIn}
            />
          </>
        }>
        <TextField
          name="displayName"
          label={t('signUp.name')}
          note={t('fields.optionalNote')}
          rule={rules.displayName}
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <EmailField onSubmitEditing={() => form.setFocus('password')} />
        <PasswordField isNew label={t('auth.password')} onSubmit={submitForm} />
        <FormError />
      </AuthLayout>
    </FormProvider>
  );
}
