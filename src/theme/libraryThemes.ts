import {DefaultTheme, type Theme} from '@react-navigation/native';
import {configureFonts, MD3LightTheme, type MD3Theme} from 'react-native-paper';

import {colors, fonts} from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: {fontFamily: fonts.regular, fontWeight: 'normal'},
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    primaryContainer: colors.primaryContainer,
    surface: colors.surface,
    onSurface: colors.text,
    outline: colors.outline,
    error: colors.error,
    backdrop: colors.scrim,
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.surface,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: colors.error,
  },
  fonts: {
    regular: {fontFamily: fonts.regular, fontWeight: 'normal'},
    medium: {fontFamily: fonts.medium, fontWeight: 'normal'},
    bold: {fontFamily: fonts.semiBold, fontWeight: 'normal'},
    heavy: {fontFamily: fonts.bold, fontWeight: 'normal'},
  },
};
