import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { renderEditor } from './editor-harness';

test.each(['Latitude', 'Longitude', 'RF channel or frequency'])(
  'the keyboard for %s has letters and a minus sign',
  async (label) => {
    await renderEditor();
    const expectedType = Platform.select({ ios: 'numbers-and-punctuation', android: 'default' });
    expect(screen.getByLabelText(label)).toHaveProp('keyboardType', expectedType);
    // `inputMode` would override `keyboardType`.
    expect(screen.getByLabelText(label)).not.toHaveProp('inputMode');
  },
);
