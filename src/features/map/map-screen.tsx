import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';

import { usePreference } from '@/features/common/preferences/preferences-provider';
import { useSiteIndex } from '@/features/common/sites-store/sites-provider';

import { MapContent } from './map-content';

/** `value` as it last was while the screen was focused. A shallow copy does not replace it. */
function useValueWhileFocused<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && !shallow(value, focusedValue)) setFocusedValue(value);
  return focusedValue;
}

/** Keeps changes made on other screens from rendering or reclustering the hidden map. */
export function MapScreen(): ReactNode {
  const [listTypes, setListTypes] = usePreference('listTypes');
  const typeFilters = useValueWhileFocused(listTypes);
  const siteIndex = useValueWhileFocused(useSiteIndex());
  return (
    <MapContent
      siteIndex={siteIndex}
      typeFilters={typeFilters}
      onChangeTypeFilters={setListTypes}
    />
  );
}
