import {clipboard} from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => {
  let content = '';
  return {
    getString: async () => content,
    setString: text => (content = text),
  };
});

test('reads the text that was written', async () => {
  clipboard.writeText('KE7H3Q');

  expect(await clipboard.readText()).toBe('KE7H3Q');
});
