import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/IconButton';
import {MIN_PASSWORD_LENGTH} from '@/domain/inputRules';
import {useInputRules} from '@/hooks/useInputRules';

import {TextField} from './TextField';

interface PasswordFieldProps {
  label: string;
  /** The user is choosing a password rather than recalling one. */
  isNew?: boolean;
  onSubmit: () => void;
}

export function PasswordField({
  label,
  isNew,
  onSubmit,
}: PasswordFieldProps): ReactElement {
  const {t} = useTranslation();
  const rules = useInputRules();
  const [isRevealed, setIsRevealed] = useState(false);
  const note = t('auth.passwordNote', {minLength: MIN_PASSWORD_LENGTH});
  return (
    <TextField
      name="password"
      label={label}
      note={isNew ? note : undefined}
      rule={isNew ? rules.newPassword : rules.currentPassword}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      enterKeyHint="go"
      secureTextEntry={!isRevealed}
      onSubmitEditing={onSubmit}
      trailing={
        <IconButton
          icon={isRevealed ? 'eyeOff' : 'eye'}
          color="textSecondary"
          label={t(isRevealed ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
