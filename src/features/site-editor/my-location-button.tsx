import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { formatCoordinateTexts, type CoordinateTexts } from '@/domain/custom-site/coordinate-input';
import type { SiteFormInput } from '@/domain/custom-site/site-form';
import { MAX_PRECISE_ACCURACY_M, type Position } from '@/domain/geo/position';
import { useLocationActions, useLocationState } from '@/features/common/location/location-provider';
import { formatDistance } from '@/features/common/text/format';
import { Button } from '@/features/common/ui/controls/button';

import { setCoordinateFields } from './coordinate-fields';
import { FieldMessage } from './inputs/field-message';

const POSITION_TIMEOUT_MS = 15_000;

type PositionRequest =
  { status: 'idle' | 'pending' | 'failed' } | { status: 'resolved'; position: Position };

function areTextsEqual(first: CoordinateTexts, second: CoordinateTexts): boolean {
  return first.latitude === second.latitude && first.longitude === second.longitude;
}

function NoPositionWarning(): ReactNode {
  const { status } = useLocationState();
  const { recoverLocation } = useLocationActions();
  if (status === 'available') return null;
  return status === 'off' ? (
    <FieldMessage
      tone="warning"
      message="Location is off. Turn it on and try again, or type the coordinates."
      action={{ label: 'Turn on location', onPress: recoverLocation }}
    />
  ) : (
    <FieldMessage
      tone="warning"
      message="GPS hasn’t found you yet. Step into the open and try again, or type the coordinates."
    />
  );
}

/** Shown for as long as the fields hold an approximate `position`. */
function AccuracyWarning({ position }: { position: Position }): ReactNode {
  const { control } = useFormContext<SiteFormInput>();
  const [latitude, longitude] = useWatch({ control, name: ['latitude', 'longitude'] });
  const { accuracyM } = position;
  if (accuracyM === null || accuracyM <= MAX_PRECISE_ACCURACY_M) return null;
  if (!areTextsEqual({ latitude, longitude }, formatCoordinateTexts(position))) return null;
  return (
    <FieldMessage
      tone="warning"
      message={`Your location is only approximate: it could be ${formatDistance(accuracyM / 1000)} out. Try again in the open, with precise location on.`}
    />
  );
}

export function MyLocationButton(): ReactNode {
  const form = useFormContext<SiteFormInput>();
  const { waitForPosition } = useLocationActions();
  const [request, setRequest] = useState<PositionRequest>({ status: 'idle' });
  const isPending = request.status === 'pending';

  async function fillCoordinates(): Promise<void> {
    const { latitude, longitude } = form.getValues();
    setRequest({ status: 'pending' });
    const position = await waitForPosition(POSITION_TIMEOUT_MS);
    if (!areTextsEqual({ latitude, longitude }, form.getValues())) {
      // Coordinates typed during the wait take precedence over a late fix.
      setRequest({ status: 'idle' });
    } else if (position === null) {
      setRequest({ status: 'failed' });
    } else {
      setCoordinateFields(form, formatCoordinateTexts(position));
      setRequest({ status: 'resolved', position });
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={isPending ? 'Waiting for GPS…' : 'Use my location'}
        aria-busy={isPending}
        onPress={isPending ? undefined : fillCoordinates}
      />
      {request.status === 'failed' && <NoPositionWarning />}
      {request.status === 'resolved' && <AccuracyWarning position={request.position} />}
    </>
  );
}
