import { Dimensions } from 'react-native';

import { renderApp } from '../../support/render-app';

/** Jest's default window is 750×1334 at 200% text size, and mounts far more markers than a phone. */
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

export function renderMap(options = {}) {
  Dimensions.set({ window: PHONE_WINDOW });
  return renderApp({ route: '/map', ...options });
}
