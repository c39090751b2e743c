import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useSignIn} from '@/api/account';
import {isLoginExpiredAtom, userAtom} from '@/atoms/session';
import {AuthLayout} from '@/components/auth/AuthLayout';
import {AuthSwitch} from '@/components/auth/AuthSwitch';
import {GoogleSignInSection} from '@/components/auth/GoogleSignInSection';
import {Button} from '@/components/Button';
import {EmailField} from '@/components/form/EmailField';
import {FormError} from '@/components/form/FormError';
import {PasswordField} from '@/components/form/PasswordField';
import {Notice} from '@/components/Notice';
import {TextButton} from '@/components/TextButton';
import {useCompleteSignIn} from '@/hooks/useCompleteSignIn';
import {useSubmit} from '@/hooks/useSubmit';
import type {AuthParams, ScreenProps} from '@/navigation/routes';
import {spacing} from '@/theme';

export function SignInScreen({
  navigation,
  route: {params},
}: ScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const isLoginExpired = useAtomValue(isLoginExpiredAtom);
  const previousUser = useAtomValue(userAtom);
  const signIn = useSignIn();
  const completeSignIn = useCompleteSignIn(params);
  const form = useForm({
    defaultValues: {
      email: params.email ?? previousUser?.email ?? '',
      password: '',
    },
  });
  const submitForm = useSubmit(
    form,
    async values => completeSignIn(await signIn.mutateAsync(values)),
    {invalid_credentials: 'password'},
  );

  function getNextParams(): AuthParams {
    return {...params, email: form.getValues('email')};
  }

  return (
    <FormProvider {...form}>
      <AuthLayout
        title={t('signIn.title')}
        subtitle={t('signIn.subtitle')}
        submitButton={
          <Button
            label={t('actions.signIn')}
            isLoading={signIn.isPending}
            onPress={submitForm}
          />
        }
        alternatives={
          <>
            <GoogleSignInSection onSuccess={completeSignIn} />
            <AuthSwitch
              question={t('signIn.newUser')}
              label={t('actions.signUp')}
              onPress={() => navigation.replace('SignUp', getNextParams())}
            />
          </>
        }>
        {isLoginExpired && (
          <Notice tone="warning" message={t('auth.expired')} />
        )}
        <EmailField onSubmitEditing={() => form.setFocus('password')} />
        <PasswordField label={t('auth.password')} onSubmit={submitForm} />
        <TextButton
          label={t('signIn.forgotPassword')}
          onPress={() => navigation.navigate('ResetPassword', getNextParams())}
          style={styles.forgotPassword}
        />
        <FormError />
      </AuthLayout>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  forgotPassword: {alignSelf: 'flex-end', marginVertical: -spacing.md},
});
