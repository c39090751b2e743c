import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {IconDisc} from './IconDisc';
import {Content} from './layout/Content';
import {Footer} from './layout/Footer';
import {Screen} from './layout/Screen';
import {Message} from './Message';

export function CrashFallback({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <Content isCentered>
        <Message
          artwork={<IconDisc icon="triangleAlert" tone="warning" />}
          title={t('crash.title')}
          body={t('crash.body')}
        />
      </Content>
      <Footer>
        <Button label={t('crash.reload')} onPress={resetErrorBoundary} />
      </Footer>
    </Screen>
  );
}
