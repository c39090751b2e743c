import {PaymentRequest} from '@google/react-native-make-payment';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {paymentSheet} from './paymentSheet';

jest.mock('@google/react-native-make-payment', () => ({
  GOOGLE_PAY_PMI: 'google_pay',
  GooglePayButton: 'GooglePayButton',
  GooglePayButtonConstants: {Types: {Pay: 6}, Themes: {Dark: 1}},
  PaymentRequest: jest.fn(),
}));

const configuration = {
  merchantId: 'merchant-1',
  merchantName: 'Pinstead',
  countryCode: 'KE',
  allowedCardNetworks: ['VISA'],
  allowedAuthMethods: ['CRYPTOGRAM_3DS'],
  tokenizationParameters: {gateway: 'example', gatewayMerchantId: 'gateway-1'},
};
const REQUEST = {configuration, currency: 'USD', totalPrice: '19.99'};
const CARD = {
  description: 'Visa 4242',
  info: {cardNetwork: 'VISA', cardDetails: '4242'},
  tokenizationData: {type: 'PAYMENT_GATEWAY', token: '{"signature":"abc"}'},
};

const canMakePayment = jest.fn();
const show = jest.fn();

beforeEach(() => {
  Platform.OS = 'android';
  PaymentRequest.mockImplementation(() => ({canMakePayment, show}));
  canMakePayment.mockResolvedValue(true);
  show.mockResolvedValue({paymentMethodData: CARD});
});

describe('isAvailable', () => {
  test.each([true, false])('is %s when Google says so', async expected => {
    canMakePayment.mockResolvedValue(expected);

    expect(await paymentSheet.isAvailable(configuration)).toBe(expected);
  });

  test('is false when the readiness check fails', async () => {
    canMakePayment.mockRejectedValue(new Error());

    expect(await paymentSheet.isAvailable(configuration)).toBe(false);
  });

  test('is false on iOS', async () => {
    Platform.OS = 'ios';

    expect(await paymentSheet.isAvailable(configuration)).toBe(false);
  });
});

describe('requestAuthorization', () => {
  test('sends the price, the merchant and the gateway', async () => {
    await paymentSheet.requestAuthorization(REQUEST);

    const [[{data}]] = PaymentRequest.mock.lastCall;
    expect(data).toEqual({
      apiVersion: 2,
      apiVersionMinor: 0,
      allowedPaymentMethods: [
        {
          type: 'CARD',
          parameters: {
            allowedAuthMethods: ['CRYPTOGRAM_3DS'],
            allowedCardNetworks: ['VISA'],
          },
          tokenizationSpecification: {
            type: 'PAYMENT_GATEWAY',
            parameters: {gateway: 'example', gatewayMerchantId: 'gateway-1'},
          },
        },
      ],
      merchantInfo: {merchantId: 'merchant-1', merchantName: 'Pinstead'},
      transactionInfo: {
        totalPriceStatus: 'FINAL',
        totalPrice: '19.99',
        currencyCode: 'USD',
        countryCode: 'KE',
      },
    });
  });

  test('maps the card to an authorization', async () => {
    expect(await paymentSheet.requestAuthorization(REQUEST)).toEqual({
      token: '{"signature":"abc"}',
      cardDescription: 'Visa 4242',
      cardNetwork: 'VISA',
      cardLastDigits: '4242',
    });
  });

  test('resolves null when the user cancels', async () => {
    show.mockResolvedValue(null);

    expect(await paymentSheet.requestAuthorization(REQUEST)).toBeNull();
  });

  test('rejects when the sheet fails', async () => {
    show.mockRejectedValue(new Error('405'));

    await expect(paymentSheet.requestAuthorization(REQUEST)).rejects.toThrow(
      '405',
    );
  });

  test('rejects a card without a token', async () => {
    show.mockResolvedValue({
      paymentMethodData: {...CARD, tokenizationData: undefined},
    });

    await expect(paymentSheet.requestAuthorization(REQUEST)).rejects.toThrow(
      'no tokenizationData.token',
    );
  });
});

test.each([
  [false, 1],
  [true, 0],
])(
  'a screen reader action with isDisabled=%s presses the button %d times',
  (isDisabled, expectedCount) => {
    const onPress = jest.fn();
    render(
      <paymentSheet.Button
        configuration={configuration}
        accessibilityLabel="Pay"
        isDisabled={isDisabled}
        onPress={onPress}
      />,
    );

    fireEvent(screen.getByRole('button', {name: 'Pay'}), 'accessibilityAction');

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  },
);
