import {atom, createStore, useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {Modal, Pressable, StyleSheet, Text, View} from 'react-native';

import type {
  CardAuthorization,
  PaymentButtonProps,
  PaymentSheet,
  PaymentSheetRequest,
} from '@/services';
import {colors, radii, sizes, spacing, typography} from '@/theme';

import {TEST_CARDS, type TestCard} from './testCards';

interface OpenSheet {
  request: PaymentSheetRequest;
  resolve: (authorization: CardAuthorization | null) => void;
}

const store = createStore();
const openSheetAtom = atom<OpenSheet | null>(null);

function authorizeCard({token, lastDigits}: TestCard): CardAuthorization {
  return {
    token,
    cardDescription: `Visa ${lastDigits}`,
    cardNetwork: 'VISA',
    cardLastDigits: lastDigits,
  };
}

function FakePaymentButton({
  accessibilityLabel,
  isDisabled,
  onPress,
}: PaymentButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={({pressed}) => [
        styles.button,
        (pressed || isDisabled) && styles.dimmed,
      ]}>
      <Text style={styles.buttonText}>Pay with Google Pay</Text>
    </Pressable>
  );
}

/** Requires a mounted `FakePaymentSheetModal`. */
export const fakePaymentSheet: PaymentSheet = {
  isAvailable: async () => true,
  requestAuthorization: request =>
    new Promise(resolve => store.set(openSheetAtom, {request, resolve})),
  Button: FakePaymentButton,
};

export function FakePaymentSheetModal(): ReactElement | null {
  const sheet = useAtomValue(openSheetAtom, {store});
  if (!sheet) {
    return null;
  }

  const closeSheet = (authorization: CardAuthorization | null) => {
    store.set(openSheetAtom, null);
    sheet.resolve(authorization);
  };

  return (
    <Modal
      transparent
      aria-label="Google Pay"
      onRequestClose={() => closeSheet(null)}>
      <View style={styles.scrim}>
        <View style={styles.sheet}>
          <Text style={styles.title}>
            Pay {sheet.request.currency} {sheet.request.totalPrice}
          </Text>
          <Text style={styles.note}>Test cards. Nothing is charged.</Text>
          {TEST_CARDS.map(card => (
            <Pressable
              key={card.token}
              role="button"
              aria-label={card.name}
              onPress={() => closeSheet(authorizeCard(card))}
              style={({pressed}) => [styles.card, pressed && styles.dimmed]}>
              <Text style={styles.cardName}>{card.name}</Text>
              <Text style={styles.note}>•••• {card.lastDigits}</Text>
            </Pressable>
          ))}
          <Pressable
            role="button"
            onPress={() => closeSheet(null)}
            style={({pressed}) => [styles.cancel, pressed && styles.dimmed]}>
            <Text style={styles.cancelText}>Cancel</Text>
          </Pressable>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  button: {
    height: sizes.button,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    alignItems: 'center',
    justifyContent: 'center',
  },
  buttonText: {...typography.button, color: colors.surface},
  dimmed: {opacity: 0.5},
  scrim: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim},
  sheet: {
    gap: spacing.sm,
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  title: {...typography.title, color: colors.text},
  note: {...typography.secondary, color: colors.textSecondary},
  card: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.input,
  },
  cardName: {...typography.label, color: colors.text},
  cancel: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cancelText: {...typography.button, color: colors.primary},
});
