import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {IconDisc} from './IconDisc';
import {AppBar} from './layout/AppBar';
import {Content} from './layout/Content';
import {Footer} from './layout/Footer';
import {Screen} from './layout/Screen';
import {Message} from './Message';

/** Replaces the screen of a pending address that is released while it is open. */
export function MissingAddress(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <AppBar />
      <Content isCentered>
        <Message
          artwork={<IconDisc icon="mapPinOff" />}
          title={t('addressDetail.missingTitle')}
          body={t('addressDetail.missingBody')}
        />
      </Content>
      <Footer>
        <Button
          variant="tonal"
          label={t('addressDetail.backToList')}
          onPress={() =>
            navigation.dispatch(
              StackActions.popTo('Tabs', {screen: 'MyAddresses'}),
            )
          }
        />
      </Footer>
    </Screen>
  );
}
