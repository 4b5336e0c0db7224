import './preview-shell.css';
import type { ReactNode } from 'react';

import { SimulatorControls } from './simulator-controls';
import type { SimulatorStore } from './simulator-store';

const IS_WIDE_WINDOW = window.matchMedia('(min-width: 781px)').matches;

/** The app in an iframe, with the simulator beside it or, at phone width, below it. */
export function PreviewShell({ simulatorStore }: { simulatorStore: SimulatorStore }): ReactNode {
  return (
    <div className="shell">
      <iframe title="Cooee" src={window.location.href} />
      <details className="simulator" open={IS_WIDE_WINDOW}>
        <summary>Simulator</summary>
        <SimulatorControls simulatorStore={simulatorStore} />
      </details>
    </div>
  );
}
