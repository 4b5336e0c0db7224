import LocateOff from 'lucide-react-native/icons/locate-off';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactNode } from 'react';

import { createPointOrigin } from '@/domain/geo/origin';
import type { LocationOffReason, Position } from '@/domain/geo/position';
import { useOriginName } from '@/features/common/localities/use-origin-name';
import { Notice } from '@/features/common/ui/feedback/notice';
import { Icon } from '@/features/common/ui/icon';

import { useExpiredPosition, useLocationActions, useLocationState } from './location-provider';

export const LOCATION_STATUS_LABELS = {
  available: 'Location on',
  waiting: 'Waiting for GPS',
  off: 'Location off',
  failed: 'Location unavailable',
};

const PERMISSION_PROMPT = {
  message: 'Cooee needs your location to show distance and direction.',
  actionLabel: 'Turn on location',
};

const RECOVERY_TEXTS: Record<LocationOffReason | 'failed', typeof PERMISSION_PROMPT> = {
  'not-requested': PERMISSION_PROMPT,
  denied: PERMISSION_PROMPT,
  blocked: {
    message: 'Allow location for Cooee in your phone’s settings to see distance and direction.',
    actionLabel: 'Open settings',
  },
  'services-disabled': {
    message: 'Location is switched off for this whole phone. Turn it on in your phone’s settings.',
    actionLabel: 'Open settings',
  },
  failed: { message: 'Your phone’s GPS didn’t respond.', actionLabel: 'Try again' },
};

function WaitingNotice(): ReactNode {
  const { chooseFallbackOrigin } = useLocationActions();
  const expiredPosition = useExpiredPosition();
  const localityName = useOriginName(expiredPosition);

  function keepPosition(position: Position): void {
    const pointOrigin = createPointOrigin(position);
    chooseFallbackOrigin({ ...pointOrigin, name: localityName ?? pointOrigin.name });
  }

  const detail = localityName
    ? `Your last position was near ${localityName}.`
    : 'With no mobile coverage it can take a minute or two.';
  return (
    <Notice
      graphic={<Icon icon={Satellite} size={28} color="textSecondary" />}
      title={LOCATION_STATUS_LABELS.waiting}
      // Without precise location, iOS reports too rarely to keep a position from expiring.
      message={`Step into the open, and check that precise location is on. ${detail}`}
      action={
        expiredPosition
          ? { label: 'Use last position', onPress: () => keepPosition(expiredPosition) }
          : undefined
      }
    />
  );
}

/**
 * Explains why there is no position, and offers the remedy. Empty while there is one. Unlike
 * `OriginNotice` it opens no sheet, so a sheet can contain it.
 */
export function LocationNotice(): ReactNode {
  const location = useLocationState();
  const { recoverLocation } = useLocationActions();
  if (location.status === 'available') return null;
  if (location.status === 'waiting') return <WaitingNotice />;

  const { message, actionLabel } =
    RECOVERY_TEXTS[location.status === 'off' ? location.reason : 'failed'];
  return (
    <Notice
      graphic={<Icon icon={LocateOff} size={28} color="warning" />}
      title={LOCATION_STATUS_LABELS[location.status]}
      message={message}
      action={{ label: actionLabel, onPress: recoverLocation }}
    />
  );
}
