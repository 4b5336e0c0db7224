import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { LOCALITIES } from './localities';
import type { SimulatorState, SimulatorStore } from './simulator-store';
import { formatCoordinates } from '../src/domain/format';

const PERMISSION_STATES = ['undetermined', 'granted', 'denied', 'blocked'] as const;

export function SimulatorControls({
  simulatorStore,
}: {
  simulatorStore: SimulatorStore;
}): ReactNode {
  const state = useStore(simulatorStore);
  const { setState } = simulatorStore;
  const coordinatesText = state.position ? formatCoordinates(state.position) : '';

  function renderSelect<Key extends keyof SimulatorState>(
    label: string,
    key: Key,
    values: readonly SimulatorState[Key][],
    names = values.map(String),
  ): ReactNode {
    return (
      <label>
        {label}
        <select
          value={JSON.stringify(state[key])}
          onChange={(event) => setState({ [key]: JSON.parse(event.target.value) })}
        >
          <option hidden>Other</option>
          {values.map((value, index) => (
            <option key={names[index]} value={JSON.stringify(value)}>
              {names[index]}
            </option>
          ))}
        </select>
      </label>
    );
  }

  function renderSlider(label: string, key: 'trueHeadingDeg' | 'pitchDeg', max: number): ReactNode {
    return (
      <label>
        {label} {Math.round(state[key])}°
        <input
          type="range"
          max={max}
          value={state[key]}
          onChange={(event) => setState({ [key]: event.target.valueAsNumber })}
        />
      </label>
    );
  }

  function setCoordinates(text: string): void {
    const [latitude = NaN, longitude = NaN] = text.split(',').map(parseFloat);
    if (Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180)
      setState({ position: { latitude, longitude } });
  }

  return (
    <>
      {renderSelect(
        'Locality',
        'position',
        [...Object.values(LOCALITIES), null],
        [...Object.keys(LOCALITIES), 'No GPS fix'],
      )}
      <label>
        Latitude, longitude
        <input
          key={coordinatesText}
          defaultValue={coordinatesText}
          onBlur={(event) => setCoordinates(event.target.value)}
        />
      </label>
      {renderSelect('Position accuracy (m)', 'positionAccuracyM', [8, 50, 500, 2000])}
      {renderSlider('True heading', 'trueHeadingDeg', 359)}
      {renderSlider('Tilt from flat', 'pitchDeg', 180)}
      {renderSelect('Compass', 'compass', ['accurate', 'uncalibrated', 'absent'])}
      {renderSelect(
        'Location services',
        'areLocationServicesEnabled',
        [true, false],
        ['on', 'off'],
      )}
      {renderSelect('Location permission', 'locationPermission', PERMISSION_STATES)}
      {renderSelect('Camera permission', 'cameraPermission', PERMISSION_STATES)}
      {renderSelect('Camera', 'isCameraAvailable', [true, false], ['available', 'unavailable'])}
      {renderSelect('Answer to prompts', 'promptAnswer', ['granted', 'denied', 'blocked'])}
      {renderSelect('Network', 'isOnline', [true, false], ['online', 'offline'])}
      <p>
        Haptic pulses: {state.hapticPulseCount} · Wake lock: {state.isWakeLockHeld ? 'held' : 'off'}{' '}
        · Settings opened: {state.settingsOpenCount}
      </p>
    </>
  );
}
