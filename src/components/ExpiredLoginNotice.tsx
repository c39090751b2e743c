import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from './Notice';

export function ExpiredLoginNotice(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      message={t('auth.expiredShort')}
      action={{
        label: t('auth.signInAgain'),
        onPress: () => navigation.navigate('SignIn', {}),
      }}
    />
  );
}
