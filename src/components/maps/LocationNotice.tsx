import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/Notice';
import type {UserLocation} from '@/hooks/useUserLocation';
import type {LocationFailure} from '@/services';

interface LocationNoticeProps {
  location: UserLocation;
  /** What each failure means on the current screen. */
  messages: Record<LocationFailure, string>;
  isInSheet?: boolean;
}

/** Explains a location failure and offers its remedy. */
export function LocationNotice({
  location: {failure, openSettings, requestFix},
  messages,
  isInSheet,
}: LocationNoticeProps): ReactElement | null {
  const {t} = useTranslation();
  if (!failure) {
    return null;
  }
  const actions = {
    denied: {label: t('location.turnOn'), onPress: openSettings},
    unavailable: {label: t('actions.retry'), onPress: requestFix},
  };
  return (
    <Notice
      isFloating={!isInSheet}
      tone="warning"
      icon="locateOff"
      message={messages[failure]}
      action={actions[failure]}
    />
  );
}
