import {useAtomValue} from 'jotai';
import {type ReactElement, useState} from 'react';
import {FlatList, RefreshControl, StyleSheet} from 'react-native';

import type {OwnedAddress} from '@/api/generated/schema';
import {isOfflineAtom} from '@/atoms/connectivity';
import {isLoginExpiredAtom} from '@/atoms/session';
import {ExpiredLoginNotice} from '@/components/ExpiredLoginNotice';
import {RetryNotice} from '@/components/RetryNotice';
import {colors, spacing} from '@/theme';

import {AddressCard} from './AddressCard';

interface AddressListProps {
  addresses: OwnedAddress[];
  /** The failure of the latest refresh. */
  error: Error | null;
  onRefresh: () => Promise<unknown>;
}

export function AddressList({
  addresses,
  error,
  onRefresh,
}: AddressListProps): ReactElement {
  const isLoginExpired = useAtomValue(isLoginExpiredAtom);
  const isOffline = useAtomValue(isOfflineAtom);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  function renderNotice(): ReactElement | null {
    if (isLoginExpired) {
      return <ExpiredLoginNotice />;
    }
    // The offline banner already explains a failed refresh.
    return error && !isOffline ? (
      <RetryNotice error={error} onRetry={refreshList} />
    ) : null;
  }

  return (
    <FlatList
      data={addresses}
      keyExtractor={({code}) => code}
      renderItem={({item}) => <AddressCard address={item} />}
      ListHeaderComponent={renderNotice()}
      contentContainerStyle={styles.list}
      refreshControl={
        <RefreshControl
          colors={[colors.primary]}
          tintColor={colors.primary}
          refreshing={isRefreshing}
          onRefresh={refreshList}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.md,
    paddingBottom: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
});
