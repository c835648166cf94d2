import { render, screen } from '@testing-library/react-native';
import { useColorScheme, View } from 'react-native';

import { PALETTE } from '@/constants/theme';
import { loadNativeStyles } from '@/test-support/loadNativeStyles';
import { renderSignedIn } from '@/test-support/renderSignedIn';

import { Sheet } from './Sheet';
import { Text } from './Text';
import { ThemeRoot } from './ThemeRoot';

jest.mock('react-native/Libraries/Utilities/useColorScheme', () => ({
  __esModule: true,
  default: jest.fn(),
}));

loadNativeStyles();

const SURFACE = <View testID="surface" className="bg-surface" />;

test.each([
  ['body', 'Outfit_400Regular'],
  ['rowTitle', 'Outfit_500Medium'],
  ['strong', 'Outfit_600SemiBold'],
  ['title', 'PlayfairDisplay_600SemiBold'],
] as const)('%s text is set in %s', (variant, fontFamily) => {
  render(<Text variant={variant}>Soccer</Text>);

  expect(screen.getByText('Soccer')).toHaveStyle({ fontFamily });
});

test('a color class follows a change of the color scheme', () => {
  jest.mocked(useColorScheme).mockReturnValue('light');
  render(<ThemeRoot>{SURFACE}</ThemeRoot>);
  expect(screen.getByTestId('surface')).toHaveStyle({ backgroundColor: PALETTE.light.surface });

  jest.mocked(useColorScheme).mockReturnValue('dark');
  screen.rerender(<ThemeRoot>{SURFACE}</ThemeRoot>);

  expect(screen.getByTestId('surface')).toHaveStyle({ backgroundColor: PALETTE.dark.surface });
});

test('a color class applies inside a sheet', async () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');
  await renderSignedIn(
    <Sheet isOpen title="Snooze" onClose={jest.fn()}>
      {SURFACE}
    </Sheet>,
  );

  expect(await screen.findByTestId('surface')).toHaveStyle({
    backgroundColor: PALETTE.dark.surface,
  });
});
