import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {isOfflineAtom} from '@/atoms/connectivity';
import {Icon} from '@/components/Icon';
import {Typography} from '@/components/Typography';
import {colors, MAX_CONTROL_FONT_SCALE, spacing} from '@/theme';

export function OfflineBanner({
  isShowingSavedAddresses,
}: {
  isShowingSavedAddresses?: boolean;
}): ReactElement | null {
  const {t} = useTranslation();
  const isOffline = useAtomValue(isOfflineAtom);
  if (!isOffline) {
    return null;
  }
  return (
    <View role="alert" style={styles.banner}>
      <Icon name="wifiOff" color="surface" size={18} />
      <Typography
        variant="notice"
        color="surface"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {t(
          isShowingSavedAddresses
            ? 'offline.savedAddresses'
            : 'offline.general',
        )}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    backgroundColor: colors.text,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
});
