import { createContext, useEffect, useState, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Preferences } from '@/domain/ports/preferences';
import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { useRequiredContext } from '@/features/common/dependencies/use-required-context';
import { showToast } from '@/features/common/ui/feedback/toast';

import { createPreferencesStore, type PreferencesState } from './preferences-store';

const PreferencesContext = createContext<StoreApi<PreferencesState> | null>(null);

export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { preferencesRepository } = useDependencies();
  const [store] = useState(() => createPreferencesStore(preferencesRepository));
  useEffect(() => {
    void store.getState().loadPreferences();
  }, [store]);
  return <PreferencesContext value={store}>{children}</PreferencesContext>;
}

function usePreferencesStore<Slice>(selector: (state: PreferencesState) => Slice): Slice {
  return useStore(useRequiredContext(PreferencesContext, 'PreferencesProvider'), selector);
}

export function useArePreferencesLoaded(): boolean {
  return usePreferencesStore((state) => state.isLoaded);
}

/** One stored preference and its setter, like `useState`. A failed write shows a toast. */
export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const { logError } = useDependencies();
  const value = usePreferencesStore((state) => state.preferences[key]);
  const updatePreferences = usePreferencesStore((state) => state.updatePreferences);

  function setValue(newValue: Preferences[Key]): void {
    updatePreferences({ [key]: newValue }).catch((error: unknown) => {
      logError(`Failed to store the preference ${key}`, error);
      showToast({
        tone: 'error',
        message: 'Couldn’t save that choice. It lasts only until you close Cooee.',
      });
    });
  }

  return [value, setValue];
}
