import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, Text, View} from 'react-native';

import {spellCode, splitCode} from '@/domain/addressCode';
import {colors, fonts} from '@/theme';

const SIZES = {
  small: {fontSize: 16, height: 32, padding: 10, radius: 8},
  medium: {fontSize: 28, height: 56, padding: 16, radius: 14},
  large: {fontSize: 52, height: 96, padding: 20, radius: 20},
};

// In multiples of the font size.
const GLYPH_WIDTH = 0.6;
const LETTER_SPACING = 0.05;
const PREFIX_GAP = 0.22;

/** The width that a 320 dp screen leaves beside two icon buttons. */
const WIDTH_BEFORE_LAYOUT = 160;

interface CodeDisplayProps {
  code: string;
  /** `medium` and `large` fill their row and shrink the text to one line. */
  size?: keyof typeof SIZES;
}

export function CodeDisplay({
  code,
  size = 'small',
}: CodeDisplayProps): ReactElement {
  const {t} = useTranslation();
  const [availableWidth, setAvailableWidth] = useState(WIDTH_BEFORE_LAYOUT);
  const {prefix, suffix} = splitCode(code);
  const {fontSize: maxFontSize, height, padding, radius} = SIZES[size];
  const isSmall = size === 'small';
  const textWidth = code.length * (GLYPH_WIDTH + LETTER_SPACING) + PREFIX_GAP;
  const fittedFontSize = Math.floor((availableWidth - 2 * padding) / textWidth);
  const fontSize = isSmall
    ? maxFontSize
    : Math.min(maxFontSize, fittedFontSize);
  const textStyle = {fontSize, letterSpacing: fontSize * LETTER_SPACING};

  return (
    <View
      style={[styles.container, !isSmall && styles.grow]}
      onLayout={({nativeEvent: {layout}}) => {
        // A hidden screen reports a width of zero.
        if (!isSmall && layout.width > 0) {
          setAvailableWidth(layout.width);
        }
      }}>
      <View
        accessible
        role="group"
        aria-label={t('address.spokenCode', {characters: spellCode(code)})}
        style={[
          styles.plate,
          size === 'large' && styles.grow,
          {borderRadius: radius, height, paddingHorizontal: padding},
        ]}>
        {!isSmall && <View style={[styles.rim, {borderRadius: radius - 4}]} />}
        <Text
          allowFontScaling={false}
          style={[
            styles.prefix,
            textStyle,
            {marginRight: fontSize * PREFIX_GAP},
          ]}>
          {prefix}
        </Text>
        <Text allowFontScaling={false} style={[styles.suffix, textStyle]}>
          {suffix}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexDirection: 'row'},
  grow: {flex: 1},
  plate: {
    alignItems: 'center',
    backgroundColor: colors.codeBackground,
    flexDirection: 'row',
    justifyContent: 'center',
  },
  rim: {
    borderColor: colors.codeOutline,
    borderWidth: 1,
    bottom: 5,
    left: 5,
    position: 'absolute',
    right: 5,
    top: 5,
  },
  prefix: {color: colors.codePrefix, fontFamily: fonts.mono},
  suffix: {color: colors.surface, fontFamily: fonts.mono},
});
