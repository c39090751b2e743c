export const create = {
  steps: {progress: 'Step {{step}} of {{stepCount}}'},
  pickLocation: {
    title: 'Pick location',
    next: 'Next',
    dragHint: 'Drag the pin, or tap your entrance',
    zoomHint: 'Zoom in to check',
    locating: 'Finding your location…',
    locatingBody: 'Or tap the map to place the pin yourself.',
    unplaced: 'Place your pin',
    unplacedBody: 'Tap the map where your entrance is.',
    failures: {
      denied:
        'Location is off, and that’s fine. Tap the map or drag the pin to your place.',
      unavailable:
        'We couldn’t get a GPS fix. Tap the map or drag the pin to your place.',
    },
    poorAccuracy:
      'GPS is only accurate to {{distance}} here. Check the pin: it can’t be moved later.',
    nearby:
      'You already have {{code}} within {{distance}} of this pin. You can still add another.',
    resolving: 'Checking the country…',
    noCountry: 'Move the pin onto land inside a country',
    accuracy: 'GPS ±{{distance}}',
    placedByHand: 'Placed by hand',
  },
  details: {
    title: 'Details',
    addressClass: 'Class',
    loadingPlans: 'Loading prices',
    continue: 'Continue to payment',
  },
  payment: {
    title: 'Payment',
    method: 'Payment method',
    googlePay: 'Google Pay',
    voucher: 'Voucher',
    voucherCode: 'Voucher code',
    voucherPlaceholder: 'XXXX-XXXX-XXXX',
    voucherHelp:
      'Buy a Class {{addressClass}} voucher from a Pinstead agent. It has {{length}} letters and numbers.',
    voucherInvalid: 'Enter the {{length}} letters and numbers on your voucher',
    pasteVoucher: 'Paste voucher code',
    confirm: 'Confirm',
    paying: 'Paying…',
    payWithGooglePay: 'Pay with Google Pay',
    googlePayTitle: 'Pay with a card in Google Pay',
    googlePayBody: 'One payment of {{price}}. No subscription.',
    googlePayUnavailableTitle: 'Google Pay isn’t available here',
    googlePayUnavailableBody:
      'You can pay with a voucher from a Pinstead agent.',
    googlePayFailed:
      'Google Pay couldn’t finish, and you weren’t charged. Try again or use a voucher.',
    useVoucher: 'Use a voucher',
    changeClass: 'Change class',
    permanence:
      'Your code and its pin are permanent. You can change the label and details at any time.',
    outcomes: {
      failed:
        'Your payment didn’t go through, so no address was created. Try another card or a voucher.',
      notReceived:
        'Your request didn’t reach us. Try again: you won’t pay twice.',
    },
  },
  confirmation: {
    title: 'Confirming your payment',
    body: 'This can take up to 2 minutes. You won’t be charged twice, and it’s safe to leave this screen.',
    leave: 'Go to My addresses',
    stillPending: 'Still confirming. We’ll e-mail you the result.',
    stillUnknown:
      'We couldn’t check your purchase yet. You’ll find it on the Map tab.',
  },
  result: {
    title: 'Your address is ready',
    body: 'It’s permanent. Share it with anyone.',
    done: 'Done',
  },
} as const;
