import { createContext, useEffect, useId, useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useRequiredContext } from '../dependencies/use-required-context';

/** Longer than the fade with which a modal closes. */
const DISMISSAL_DURATION_MS = 400;

interface SheetQueue {
  /** The mounted sheets, oldest first. */
  sheetIds: readonly string[];
  /** The sheet that is open or still closing. */
  presentedSheetId: string | null;
  addSheet: (sheetId: string) => void;
  removeSheet: (sheetId: string) => void;
}

function createSheetQueue(): StoreApi<SheetQueue> {
  return createStore<SheetQueue>((set, get) => {
    function presentOldestSheet(): void {
      set({ presentedSheetId: get().sheetIds[0] ?? null });
    }

    return {
      sheetIds: [],
      presentedSheetId: null,
      addSheet(sheetId) {
        set({ sheetIds: [...get().sheetIds, sheetId] });
        if (get().presentedSheetId === null) presentOldestSheet();
      },
      removeSheet(sheetId) {
        set({ sheetIds: get().sheetIds.filter((id) => id !== sheetId) });
        setTimeout(presentOldestSheet, DISMISSAL_DURATION_MS);
      },
    };
  });
}

const SheetQueueContext = createContext<StoreApi<SheetQueue> | null>(null);

/**
 * Presents sheets one at a time. iOS refuses a second modal, whose invisible host view then
 * intercepts every touch.
 */
export function SheetQueueProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createSheetQueue);
  return <SheetQueueContext value={store}>{children}</SheetQueueContext>;
}

function useSheetQueue<Slice>(selector: (state: SheetQueue) => Slice): Slice {
  return useStore(useRequiredContext(SheetQueueContext, 'SheetQueueProvider'), selector);
}

/** Queues the calling sheet until it unmounts, and returns whether it may be presented. */
export function useIsSheetPresented(): boolean {
  const sheetId = useId();
  const addSheet = useSheetQueue((state) => state.addSheet);
  const removeSheet = useSheetQueue((state) => state.removeSheet);
  useEffect(() => {
    addSheet(sheetId);
    return () => removeSheet(sheetId);
  }, [sheetId, addSheet, removeSheet]);
  return useSheetQueue((state) => state.presentedSheetId === sheetId);
}

export function useIsAnySheetOpen(): boolean {
  return useSheetQueue((state) => state.sheetIds.length > 0);
}
