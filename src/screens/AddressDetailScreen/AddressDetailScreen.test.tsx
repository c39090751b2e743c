import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {
  findText,
  getButton,
  openAddressDetail,
  pressButton,
  registry,
  sendServerEvent,
  storeSession,
} from '../../../test/support';

const PLATE_LABEL = /^Plate with the code K E 7 H 3 Q/;

let account;

beforeEach(() => {
  account = storeSession();
});

test('shows the details, with a lock on each permanent field', async () => {
  await openAddressDetail();

  expect(screen.getByText('Kenya (KE)')).toBeOnTheScreen();
  expect(screen.getByText('-1.286389, 36.817223')).toBeOnTheScreen();
  expect(screen.getByText('Second floor, above the bakery')).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Permanent')).toHaveLength(3);
});

test('marks empty optional fields', async () => {
  await openAddressDetail('Tumaini Pharmacy');

  expect(screen.getAllByText('Not added')).toHaveLength(2);
});

describe('a pending address', () => {
  beforeEach(async () => {
    account.addresses[0].status = 'pending';
    await openAddressDetail();
  });

  test('has a badge and cannot be given out', () => {
    expect(screen.getByText('Pending confirmation')).toBeOnTheScreen();
    for (const name of ['Copy code', 'Show QR plate', 'Share', 'Navigate']) {
      expect(getButton(name)).toBeDisabled();
    }
  });

  test('is replaced by an explanation when it is released', async () => {
    registry.settlePayments('failed');

    sendServerEvent({type: 'addresses_changed'});

    expect(await findText('This address wasn’t created')).toBeOnTheScreen();
  });
});

describe('the plate', () => {
  beforeEach(async () => {
    await openAddressDetail();
    await pressButton('Show QR plate');
  });

  test('downloads from the registry', async () => {
    await pressButton('Download plate');

    expect(Linking.openURL).toHaveBeenCalledWith(
      `${registry.url}/a/KE7H3Q/plate.png`,
    );
  });

  test('loads again on Retry after a failure', async () => {
    fireEvent(screen.getByLabelText(PLATE_LABEL), 'error');
    expect(screen.getByText('We couldn’t load the plate')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(screen.getByLabelText(PLATE_LABEL)).toBeOnTheScreen();
  });
});
