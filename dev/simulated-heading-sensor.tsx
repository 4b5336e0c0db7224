import { type ComponentType, useEffect } from 'react';

import { createMagneticHeadingReader } from './simulated-magnetometer';
import type { SimulatorStore } from './simulator-store';
import type { Attitude } from '../src/domain/attitude';
import type { Clock } from '../src/domain/device';
import { RADIANS_PER_DEGREE } from '../src/domain/radians';
import type { HeadingSensorProps } from '../src/features/dependencies/heading-sensor-props';

/** A rotation sensor has no sample on the first frames after it is mounted. */
const START_DELAY_MS = 30;

/** The attitude of a phone with no roll. `pitchDeg` is 0 when flat and 90 when upright. */
export function createAttitude(magneticHeadingDeg: number, pitchDeg: number): Attitude {
  const east = Math.sin(magneticHeadingDeg * RADIANS_PER_DEGREE);
  const north = Math.cos(magneticHeadingDeg * RADIANS_PER_DEGREE);
  const pitchSine = Math.sin(pitchDeg * RADIANS_PER_DEGREE);
  const pitchCosine = Math.cos(pitchDeg * RADIANS_PER_DEGREE);
  return {
    right: { east: north, north: -east, up: 0 },
    camera: { east: east * pitchSine, north: north * pitchSine, up: -pitchCosine },
  };
}

export function createSimulatedHeadingSensor(
  simulatorStore: SimulatorStore,
  clock: Clock,
): ComponentType<HeadingSensorProps> {
  return function SimulatedHeadingSensor({ attitude }: HeadingSensorProps): null {
    useEffect(() => {
      const readMagneticHeadingDeg = createMagneticHeadingReader(
        simulatorStore,
        clock.getCurrentDate(),
      );

      function emitSample(): void {
        const { compass, pitchDeg } = simulatorStore.getState();
        attitude.set(
          compass === 'absent' ? null : createAttitude(readMagneticHeadingDeg(), pitchDeg),
        );
      }

      const startTimer = setTimeout(emitSample, START_DELAY_MS);
      const unsubscribe = simulatorStore.subscribe(emitSample);
      return () => {
        clearTimeout(startTimer);
        unsubscribe();
      };
    }, [attitude]);

    return null;
  };
}
