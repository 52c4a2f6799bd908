import { render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { bootApp } from './support/bootApp';

NativeModules.RNLocalize.getLocales.mockReturnValue([{ languageTag: 'es-UY' }]);
const Root = bootApp();

test("opens on the sign-in screen in the device's language, with no request", async () => {
  render(<Root />);

  expect(await screen.findByRole('button', { name: 'Continuar' })).toBeOnTheScreen();
  expect(NativeModules.Networking.handleRequest).not.toHaveBeenCalled();
});

test.each([
  ['en-GB', ['other', 'one', 'other']],
  ['es-UY', ['other', 'one', 'other']],
  ['pt-BR', ['one', 'one', 'other']],
])('installs plural rules for %s', (locale, expected) => {
  expect([0, 1, 2].map(count => new Intl.PluralRules(locale).select(count))).toEqual(expected);
});
