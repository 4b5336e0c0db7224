import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { formatCoordinates } from '@/features/common/text/format';

import { LOCALITIES } from './localities';
import type { SimulatorState, SimulatorStore } from './simulator-store';

const PERMISSION_STATES = ['undetermined', 'granted', 'denied', 'blocked'] as const;

/** `date` in the browser's time zone, as the value of a `datetime-local` input. */
function formatLocalDateTime(date: Date): string {
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 16);
}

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

  function setClock(localDateTime: string): void {
    setState({ clockOffsetMs: localDateTime ? Date.parse(localDateTime) - Date.now() : 0 });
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
      {renderSelect('Position accuracy (m)', 'positionAccuracyM', [8, 50, 500, 2000, 3000])}
      <label>
        Clock
        <input
          type="datetime-local"
          defaultValue={formatLocalDateTime(new Date())}
          onChange={(event) => setClock(event.target.value)}
        />
      </label>
      {renderSlider('True heading', 'trueHeadingDeg', 359)}
      {renderSlider('Tilt from flat', 'pitchDeg', 180)}
      {renderSelect('Compass', 'compass', ['accurate', 'uncalibrated', 'stalled', 'absent'])}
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
