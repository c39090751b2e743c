import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';

import {useInputRules} from '@/hooks/useInputRules';

import {TextField} from './TextField';

export function EmailField(inputProps: TextInputProps): ReactElement {
  const {t} = useTranslation();
  const rules = useInputRules();
  return (
    <TextField
      name="email"
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      rule={rules.email}
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      enterKeyHint="next"
      inputMode="email"
      textContentType="username"
      {...inputProps}
    />
  );
}
