import {useTranslation} from 'react-i18next';
import {Share} from 'react-native';

import type {PublicAddress} from '@/api/generated/schema';
import {formatCoordinates} from '@/domain/coordinates';
import {createShareLink} from '@/domain/links';
import {useServices} from '@/services';

import {useToast} from './useToast';

interface AddressActions {
  copyCode: () => void;
  shareAddress: () => void;
}

export function useAddressActions(address: PublicAddress): AddressActions {
  const {t} = useTranslation();
  const {clipboard, config} = useServices();
  const showToast = useToast();

  function copyCode(): void {
    clipboard.writeText(address.code);
    showToast(t('address.copied'));
  }

  function shareAddress(): void {
    const directions = t('address.shareMessage', {
      code: address.code,
      coordinates: formatCoordinates(address),
      link: createShareLink(config.apiUrl, address.code),
    });
    const message = [address.label, directions].filter(Boolean).join('\n');
    Share.share({message}).catch(() => showToast(t('address.shareFailed')));
  }

  return {copyCode, shareAddress};
}
