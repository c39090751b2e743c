import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Draft} from '@/atoms/draft';
import {isLoginExpiredAtom} from '@/atoms/session';
import {Button} from '@/components/Button';
import {ExpiredLoginNotice} from '@/components/ExpiredLoginNotice';
import {Content} from '@/components/layout/Content';
import {Footer} from '@/components/layout/Footer';
import {Screen} from '@/components/layout/Screen';
import {Message} from '@/components/Message';
import {PendingBadge} from '@/components/PendingBadge';

import {ProgressRing} from './components/ProgressRing';
import {useConfirmation} from './hooks/useConfirmation';

export function ConfirmationScreen({draft}: {draft: Draft}): ReactElement {
  const {t} = useTranslation();
  const isLoginExpired = useAtomValue(isLoginExpiredAtom);
  const stopWaiting = useConfirmation(draft);
  return (
    <Screen>
      <Content isCentered>
        <Message
          size="large"
          artwork={<ProgressRing />}
          title={t('confirmation.title')}
          body={t('confirmation.body')}>
          <PendingBadge />
        </Message>
      </Content>
      <Footer>
        {isLoginExpired && <ExpiredLoginNotice />}
        <Button
          variant="tonal"
          label={t('confirmation.leave')}
          onPress={stopWaiting}
        />
      </Footer>
    </Screen>
  );
}
