import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '@/components/Icon';
import {Typography} from '@/components/Typography';
import {useAnnouncement} from '@/hooks/useAnnouncement';

export function FieldError({message}: {message: string}): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.row}>
      <Icon name="circleAlert" color="error" />
      <Typography variant="secondary" color="error">
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row', gap: 6}});
