import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {useAddressSync} from '@/api/useAddressSync';
import {useConnectionMonitor} from '@/api/useConnectionMonitor';
import {isOfflineAtom} from '@/atoms/connectivity';
import {useAnnouncement} from '@/hooks/useAnnouncement';

/** Runs the work that belongs to no screen, without re-rendering any of them. */
export function BackgroundSync(): null {
  const {t} = useTranslation();
  useConnectionMonitor();
  useAddressSync();
  useAnnouncement(
    useAtomValue(isOfflineAtom) ? t('offline.general') : undefined,
  );
  return null;
}
