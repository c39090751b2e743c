import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from './Badge';

export function PendingBadge(): ReactElement {
  const {t} = useTranslation();
  return <Badge tone="warning" icon="clock" label={t('address.pending')} />;
}
