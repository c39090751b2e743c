import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '@/components/Button';
import {CodeDisplay} from '@/components/CodeDisplay';
import {Icon} from '@/components/Icon';
import {IconDisc} from '@/components/IconDisc';
import {ButtonRow} from '@/components/layout/ButtonRow';
import {Content} from '@/components/layout/Content';
import {Footer} from '@/components/layout/Footer';
import {Screen} from '@/components/layout/Screen';
import {MapPreview} from '@/components/maps/MapPreview';
import {Message} from '@/components/Message';
import {PLACE_TYPE_ICONS} from '@/components/placeTypeIcons';
import {Typography} from '@/components/Typography';
import {useAddressActions} from '@/hooks/useAddressActions';
import {useIsCompactScreen} from '@/hooks/useIsCompactScreen';
import type {ScreenProps} from '@/navigation/routes';
import {radii, spacing} from '@/theme';

export function ResultScreen({
  navigation,
  route,
}: ScreenProps<'Result'>): ReactElement {
  const {address} = route.params;
  const {t} = useTranslation();
  const isCompact = useIsCompactScreen();
  const {copyCode, shareAddress} = useAddressActions(address);
  return (
    <Screen>
      <Content style={styles.content}>
        <Message
          size="large"
          artwork={!isCompact && <IconDisc icon="check" tone="success" />}
          title={t('result.title')}
          body={t('result.body')}
        />
        <View style={styles.row}>
          <CodeDisplay code={address.code} size="large" />
        </View>
        <View style={styles.row}>
          <Icon name={PLACE_TYPE_ICONS[address.placeType]} color="primary" />
          <Typography variant="bodyStrong">{address.label}</Typography>
        </View>
        <MapPreview position={address} style={styles.map} />
      </Content>
      <Footer>
        <ButtonRow>
          <Button
            variant="tonal"
            icon="copy"
            label={t('actions.copy')}
            onPress={copyCode}
          />
          <Button
            variant="tonal"
            icon="share"
            label={t('actions.share')}
            onPress={shareAddress}
          />
        </ButtonRow>
        <Button label={t('result.done')} onPress={navigation.popToTop} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.xs, paddingTop: spacing.gutter},
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
  },
  map: {borderRadius: radii.card, flexGrow: 1, minHeight: 104},
});
