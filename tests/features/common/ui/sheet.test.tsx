import { render, screen } from 'expo-router/testing-library';
import { Keyboard } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet } from '@/features/common/ui/feedback/sheet';

import { pressControl } from '../../../support/render-app';
import { renderWithSavedSites } from '../../../support/saved-sites';

test('a sheet dismisses the keyboard when it opens', async () => {
  await renderWithSavedSites({});
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await pressControl(/^Radius/);
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a sheet subtracts the bottom inset from the keyboard height', () => {
  render(
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <Sheet title="Choose a site" onClose={() => {}} />
    </SafeAreaInsetsContext>,
  );
  expect(screen.UNSAFE_queryByProps({ keyboardVerticalOffset: -34 })).not.toBeNull();
});
