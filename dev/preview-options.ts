import type { SimulatorState, SimulatorStore } from './simulator-store';

export interface PreviewOptions {
  simulatorState?: Partial<SimulatorState>;
  datasetUrl?: string;
  /** The system text size, where 2 is 200%. */
  fontScale?: number;
  isDatabaseBroken?: boolean;
}

declare global {
  interface Window {
    /** Browser automation sets this before the page loads, which also hides the simulator panel. */
    cooeePreviewOptions?: PreviewOptions;
    cooeeSimulator?: SimulatorStore;
  }
}
