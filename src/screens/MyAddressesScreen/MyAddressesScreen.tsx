import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useOwnedAddresses} from '@/api/ownedAddresses';
import {isOfflineAtom} from '@/atoms/connectivity';
import {isLoginExpiredAtom, userAtom} from '@/atoms/session';
import {Button} from '@/components/Button';
import {IconDisc} from '@/components/IconDisc';
import {Content} from '@/components/layout/Content';
import {Screen} from '@/components/layout/Screen';
import {TabHeader} from '@/components/layout/TabHeader';
import {Message} from '@/components/Message';
import {useErrorMessage} from '@/hooks/useErrorMessage';
import {useStartCreation} from '@/hooks/useStartCreation';

import {AddressList} from './components/AddressList';
import {ListSkeleton} from './components/ListSkeleton';
import {Placeholder} from './components/Placeholder';

export function MyAddressesScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const startCreation = useStartCreation();
  const user = useAtomValue(userAtom);
  const isLoginExpired = useAtomValue(isLoginExpiredAtom);
  const isOffline = useAtomValue(isOfflineAtom);
  const {data: addresses, error, refetch} = useOwnedAddresses();
  const hasAddresses = addresses !== undefined && addresses.length > 0;

  function renderBody(): ReactElement {
    if (hasAddresses) {
      return (
        <AddressList addresses={addresses} error={error} onRefresh={refetch} />
      );
    }
    if (!user || isLoginExpired) {
      return (
        <Placeholder
          title={t('myAddresses.signedOutTitle')}
          body={t('myAddresses.signedOutBody')}
          action={{
            label: t('actions.signIn'),
            onPress: () => navigation.navigate('SignIn', {}),
          }}
        />
      );
    }
    if (addresses) {
      return (
        <Placeholder
          title={t('myAddresses.emptyTitle')}
          body={t('myAddresses.emptyBody')}
          action={{
            label: t('actions.createAddress'),
            icon: 'plus',
            isDisabled: isOffline,
            onPress: startCreation,
          }}
        />
      );
    }
    if (error) {
      return (
        <Content isCentered>
          <Message
            artwork={<IconDisc icon="cloudAlert" />}
            title={t('myAddresses.failedTitle')}
            body={getErrorMessage(error)}>
            <Button isWide label={t('actions.retry')} onPress={refetch} />
          </Message>
        </Content>
      );
    }
    return <ListSkeleton />;
  }

  return (
    <Screen
      background={hasAddresses ? 'surfaceVariant' : 'surface'}
      isShowingSavedAddresses={hasAddresses}>
      <TabHeader title={t('myAddresses.title')}>
        {hasAddresses && (
          <Button
            isCompact
            icon="plus"
            label={t('myAddresses.create')}
            isDisabled={isOffline}
            onPress={startCreation}
          />
        )}
      </TabHeader>
      {renderBody()}
    </Screen>
  );
}
