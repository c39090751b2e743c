import {useAtom, useAtomValue} from 'jotai';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useSignOut} from '@/api/account';
import {distanceUnitAtom} from '@/atoms/preferences';
import {isLoginExpiredAtom, userAtom} from '@/atoms/session';
import {ExpiredLoginNotice} from '@/components/ExpiredLoginNotice';
import {Content} from '@/components/layout/Content';
import {Screen} from '@/components/layout/Screen';
import {TabHeader} from '@/components/layout/TabHeader';
import {SegmentedControl} from '@/components/SegmentedControl';
import {Typography} from '@/components/Typography';
import {DISTANCE_UNITS} from '@/domain/distance';
import {useToast} from '@/hooks/useToast';
import {useServices} from '@/services';

import {AccountCard} from './components/AccountCard';
import {DeletionDialog} from './components/DeletionDialog';
import {SettingRow} from './components/SettingRow';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const {config} = useServices();
  const showToast = useToast();
  const signOut = useSignOut();
  const user = useAtomValue(userAtom);
  const isLoginExpired = useAtomValue(isLoginExpiredAtom);
  const [distanceUnit, setDistanceUnit] = useAtom(distanceUnitAtom);
  const [deletingUserId, setDeletingUserId] = useState<string | null>(null);

  return (
    <Screen>
      <TabHeader title={t('settings.title')} />
      <Content>
        <AccountCard />
        {isLoginExpired && <ExpiredLoginNotice />}
        <View>
          <SettingRow icon="ruler" label={t('settings.units')}>
            <View style={styles.units}>
              <SegmentedControl
                label={t('settings.units')}
                options={DISTANCE_UNITS.map(unit => ({
                  value: unit,
                  label: t(`settings.unitNames.${unit}`),
                }))}
                value={distanceUnit}
                onChange={setDistanceUnit}
              />
            </View>
          </SettingRow>
          <SettingRow icon="info" label={t('settings.version')}>
            <Typography variant="secondary" color="textSecondary">
              {config.appVersion}
            </Typography>
          </SettingRow>
          {user && (
            <>
              <SettingRow
                icon="logOut"
                label={t('settings.signOut')}
                onPress={() => {
                  signOut();
                  showToast(t('settings.signedOut'));
                }}
              />
              <SettingRow
                icon="trash"
                color="error"
                label={t('settings.requestDeletion')}
                onPress={() => setDeletingUserId(user.id)}
              />
            </>
          )}
        </View>
      </Content>
      <DeletionDialog
        // An expired login resumes here, but never for another account.
        isOpen={deletingUserId === user?.id}
        onClose={() => setDeletingUserId(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({units: {width: 124}});
