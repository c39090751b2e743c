import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, Linking, StyleSheet, View} from 'react-native';

import {Button} from '@/components/Button';
import {IconDisc} from '@/components/IconDisc';
import {AppBar} from '@/components/layout/AppBar';
import {Content} from '@/components/layout/Content';
import {Footer} from '@/components/layout/Footer';
import {Screen} from '@/components/layout/Screen';
import {Message} from '@/components/Message';
import {Skeleton} from '@/components/Skeleton';
import {spellCode} from '@/domain/addressCode';
import {createPlateLink} from '@/domain/links';
import {useToast} from '@/hooks/useToast';
import type {ScreenProps} from '@/navigation/routes';
import {useServices} from '@/services';
import {radii} from '@/theme';

export function PlateScreen({route}: ScreenProps<'Plate'>): ReactElement {
  const {code} = route.params;
  const {t} = useTranslation();
  const {config} = useServices();
  const showToast = useToast();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );
  const uri = createPlateLink(config.apiUrl, code);

  function downloadPlate(): void {
    Linking.openURL(uri).catch(() => showToast(t('errors.unexpected')));
  }

  const plate = (
    <View style={styles.frame}>
      {status === 'loading' && <Skeleton style={StyleSheet.absoluteFill} />}
      <Image
        alt={t('plate.imageLabel', {characters: spellCode(code)})}
        source={{uri}}
        resizeMode="contain"
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={styles.image}
      />
    </View>
  );

  return (
    <Screen>
      <AppBar title={t('plate.title')} />
      <Content isCentered>
        {status === 'failed' ? (
          <Message
            artwork={<IconDisc icon="qrCode" />}
            title={t('plate.failedTitle')}
            body={t('plate.failedBody')}
          />
        ) : (
          <Message
            artwork={plate}
            title={t('plate.heading')}
            body={t('plate.body')}
          />
        )}
      </Content>
      <Footer>
        {status === 'failed' ? (
          <Button
            label={t('actions.retry')}
            onPress={() => setStatus('loading')}
          />
        ) : (
          <Button
            icon="download"
            label={t('plate.download')}
            onPress={downloadPlate}
          />
        )}
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 10 / 9,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    width: '100%',
  },
  image: {flex: 1},
});
