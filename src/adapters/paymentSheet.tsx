import {
  GOOGLE_PAY_PMI,
  GooglePayButton,
  GooglePayButtonConstants,
  type GooglePayPaymentData,
  type GooglePayPaymentDataRequest,
  type GooglePayPaymentMethod,
  PaymentRequest,
} from '@google/react-native-make-payment';
import type {ReactElement} from 'react';
import {Platform, StyleSheet, View} from 'react-native';

import type {GooglePayConfiguration} from '@/api/generated/schema';
import type {PaymentButtonProps, PaymentSheet} from '@/services';
import {radii, sizes} from '@/theme';

type GatewayParameters =
  GooglePayPaymentMethod['tokenizationSpecification']['parameters'];

/** The library fixes its button's frame at this height, with this inner margin. */
const BUTTON_FRAME = {height: 68, margin: 8};

function createCardMethod({
  allowedAuthMethods,
  allowedCardNetworks,
  tokenizationParameters,
}: GooglePayConfiguration): GooglePayPaymentMethod {
  return {
    type: 'CARD',
    parameters: {allowedAuthMethods, allowedCardNetworks},
    tokenizationSpecification: {
      type: 'PAYMENT_GATEWAY',
      // The keys depend on the processor; the library's type names the usual two.
      parameters: tokenizationParameters as GatewayParameters,
    },
  };
}

/** A readiness check has no `details`, although the library's type requires them. */
function createRequest(
  configuration: GooglePayConfiguration,
  details?: Pick<
    GooglePayPaymentDataRequest,
    'merchantInfo' | 'transactionInfo'
  >,
): PaymentRequest {
  const data = {
    apiVersion: 2,
    apiVersionMinor: 0,
    allowedPaymentMethods: [createCardMethod(configuration)],
    ...details,
  } as GooglePayPaymentDataRequest;
  return new PaymentRequest([{supportedMethods: GOOGLE_PAY_PMI, data}], {});
}

function PaymentButton({
  configuration,
  accessibilityLabel,
  isDisabled,
  onPress,
}: PaymentButtonProps): ReactElement | null {
  if (!GooglePayButtonConstants) {
    return null;
  }
  // GooglePayButton accepts no accessibility props.
  return (
    <View
      accessible
      role="button"
      aria-label={accessibilityLabel}
      aria-disabled={isDisabled}
      accessibilityActions={[{name: 'activate'}]}
      onAccessibilityAction={isDisabled ? undefined : () => onPress()}>
      <View
        importantForAccessibility="no-hide-descendants"
        style={styles.frame}>
        <GooglePayButton
          allowedPaymentMethods={[createCardMethod(configuration)]}
          type={GooglePayButtonConstants.Types.Pay}
          theme={GooglePayButtonConstants.Themes.Dark}
          radius={radii.button}
          disabled={isDisabled}
          onPress={onPress}
          style={undefined}
        />
      </View>
    </View>
  );
}

export const paymentSheet: PaymentSheet = {
  async isAvailable(configuration) {
    if (Platform.OS !== 'android') {
      return false;
    }
    // The check rejects on a device without Play services.
    return createRequest(configuration)
      .canMakePayment()
      .catch(() => false);
  },

  async requestAuthorization({configuration, currency, totalPrice}) {
    const {merchantId, merchantName, countryCode} = configuration;
    // Cancellation resolves null, which the library's type omits.
    const paymentData: GooglePayPaymentData | null = await createRequest(
      configuration,
      {
        merchantInfo: {merchantId, merchantName},
        transactionInfo: {
          totalPriceStatus: 'FINAL',
          totalPrice,
          currencyCode: currency,
          countryCode,
        },
      },
    ).show();
    if (!paymentData) {
      return null;
    }
    const {description, info, tokenizationData} = paymentData.paymentMethodData;
    if (!tokenizationData?.token) {
      throw new Error('Google Pay returned no tokenizationData.token');
    }
    return {
      token: tokenizationData.token,
      cardDescription: description,
      cardNetwork: info.cardNetwork,
      cardLastDigits: info.cardDetails,
    };
  },

  Button: PaymentButton,
};

const styles = StyleSheet.create({
  frame: {
    marginHorizontal: -BUTTON_FRAME.margin,
    marginVertical: (sizes.button - BUTTON_FRAME.height) / 2,
  },
});
