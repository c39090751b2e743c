import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useOwnedAddresses} from '@/api/ownedAddresses';
import {userAtom} from '@/atoms/session';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {Icon} from '@/components/Icon';
import {Typography} from '@/components/Typography';
import {useIsCompactScreen} from '@/hooks/useIsCompactScreen';
import {colors, radii, sizes, spacing} from '@/theme';

export function AccountCard(): ReactElement {
  const {t} = useTranslation();
  const isCompact = useIsCompactScreen();
  const navigation = useNavigation();
  const user = useAtomValue(userAtom);
  const {data: addresses} = useOwnedAddresses();
  const [initial] = Array.from(user?.displayName || user?.email || '');
  const addressCount =
    addresses && t('settings.addressCount', {count: addresses.length});

  return (
    <Card>
      <View style={styles.row}>
        <View aria-hidden style={styles.avatar}>
          {initial ? (
            <Typography
              variant="title"
              color="codePrefix"
              allowFontScaling={false}>
              {initial.toUpperCase()}
            </Typography>
          ) : (
            <Icon name="userRound" color="codePrefix" size={24} />
          )}
        </View>
        <View style={styles.text}>
          <Typography
            variant={isCompact ? 'label' : 'bodyStrong'}
            ellipsizeMode="middle"
            numberOfLines={user ? 1 : undefined}>
            {user ? user.email : t('settings.guestTitle')}
          </Typography>
          <Typography variant="secondary" color="textSecondary">
            {user ? addressCount : t('settings.guestBody')}
          </Typography>
        </View>
      </View>
      {!user && (
        <Button
          label={t('actions.signIn')}
          onPress={() => navigation.navigate('SignIn', {})}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: spacing.md},
  avatar: {
    alignItems: 'center',
    backgroundColor: colors.codeBackground,
    borderRadius: radii.round,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  text: {flex: 1},
});
