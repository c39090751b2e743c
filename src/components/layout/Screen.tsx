import type {PropsWithChildren, ReactElement} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {type ColorName, colors} from '@/theme';

import {OfflineBanner} from './OfflineBanner';

interface ScreenProps extends PropsWithChildren {
  background?: ColorName;
  isShowingSavedAddresses?: boolean;
}

/**
 * Handles the top and side insets, the offline banner and the keyboard. The
 * bottom inset belongs to the last child: a footer, a sheet or the tab bar.
 */
export function Screen({
  background = 'surface',
  isShowingSavedAddresses,
  children,
}: ScreenProps): ReactElement {
  const {top, left, right, bottom} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, {backgroundColor: colors[background]}]}>
      <View
        style={[
          styles.fill,
          {paddingTop: top, paddingLeft: left, paddingRight: right},
        ]}>
        <OfflineBanner isShowingSavedAddresses={isShowingSavedAddresses} />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
