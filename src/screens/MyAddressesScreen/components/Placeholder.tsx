import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '@/components/Button';
import {Content} from '@/components/layout/Content';
import {MapPin} from '@/components/MapPin';
import {MapIllustration} from '@/components/maps/MapIllustration';
import {Message} from '@/components/Message';
import {colors, radii} from '@/theme';

interface PlaceholderProps {
  title: string;
  body: string;
  action: ComponentProps<typeof Button>;
}

/** Fills the screen while there is no list to show. */
export function Placeholder({
  title,
  body,
  action,
}: PlaceholderProps): ReactElement {
  const artwork = (
    <View style={styles.halo}>
      <View style={styles.lens}>
        <MapIllustration />
        <MapPin />
      </View>
    </View>
  );
  return (
    <Content isCentered>
      <Message artwork={artwork} title={title} body={body}>
        <Button isWide {...action} />
      </Message>
    </Content>
  );
}

const styles = StyleSheet.create({
  halo: {
    backgroundColor: colors.primaryContainer,
    borderRadius: radii.round,
    padding: 8,
  },
  lens: {
    alignItems: 'center',
    borderRadius: radii.round,
    height: 152,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingBottom: 20,
    width: 152,
  },
});
