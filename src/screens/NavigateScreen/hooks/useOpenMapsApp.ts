import {useTranslation} from 'react-i18next';
import {Linking, Platform} from 'react-native';

import type {PublicAddress} from '@/api/generated/schema';
import {
  createAppleMapsLink,
  createGeoLink,
  createWebMapLink,
} from '@/domain/links';
import {useToast} from '@/hooks/useToast';

/**
 * Returns a function that hands the pin to the user's maps app. It does not ask
 * `canOpenURL`, which answers false on Android 11 for links that do open.
 */
export function useOpenMapsApp(address: PublicAddress): () => void {
  const {t} = useTranslation();
  const showToast = useToast();
  return () => {
    const createLink =
      Platform.OS === 'ios' ? createAppleMapsLink : createGeoLink;
    Linking.openURL(createLink(address, address.label || address.code))
      .catch(() => Linking.openURL(createWebMapLink(address)))
      .catch(() => showToast(t('navigate.openMapsFailed')));
  };
}
