import type { SimulatorState, SimulatorStore } from './simulator-store';

export interface PreviewOptions {
  simulatorState?: Partial<SimulatorState>;
  /** Replaces the bundled dataset, so that a test does not depend on the current edition. */
  bundledDatasetJson?: string;
  datasetUrl?: string;
  /** The system text size, where 2 is 200%. */
  fontScale?: number;
  isDatabaseBroken?: boolean;
  /** Makes the terrain loader reject, or never finish. */
  terrainFault?: 'error' | 'stall';
}

declare global {
  interface Window {
    /** The latest write of a dataset. A first launch shows its screen before this resolves. */
    cooeeDatasetWrite?: Promise<void>;
    /** Browser automation sets this before the page loads, which also hides the simulator panel. */
    cooeePreviewOptions?: PreviewOptions;
    cooeeSimulator?: SimulatorStore;
  }
}
