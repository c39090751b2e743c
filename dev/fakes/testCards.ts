/** The gateway stub selects the outcome of a charge by `token`. */
export const TEST_CARDS = [
  {token: 'succeed', lastDigits: '1111', name: 'Approve'},
  {token: 'decline', lastDigits: '0002', name: 'Decline'},
  {
    token: 'timeout-then-succeed',
    lastDigits: '0119',
    name: 'Time out, then approve',
  },
  {
    token: 'timeout-then-decline',
    lastDigits: '0341',
    name: 'Time out, then decline',
  },
] as const;

export type TestCard = (typeof TEST_CARDS)[number];
export type TestToken = TestCard['token'];
