import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { flushAppUpdates } from './render-app';

/** iOS has no `tab` role, so the navigator renders a button labelled "Map, tab, 2 of 5". */
export function getTab(title) {
  return Platform.OS === 'ios'
    ? screen.getByRole('button', { name: new RegExp(`^${title}, tab,`) })
    : screen.getByRole('tab', { name: title });
}

export async function openTab(title) {
  fireEvent.press(getTab(title));
  await flushAppUpdates();
}
