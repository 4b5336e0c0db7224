import CalendarX from 'lucide-react-native/icons/calendar-x';
import Compass from 'lucide-react-native/icons/compass';
import Locate from 'lucide-react-native/icons/locate';
import type { ReactNode } from 'react';

import type { Guidance } from './use-guidance';
import { formatDistance } from '../../domain/format';
import { MAX_PRECISE_ACCURACY_M } from '../../domain/location';
import type { TransmitterType } from '../../domain/site';
import { getTransmittersOfType, type IndexedSite } from '../../domain/site-index';
import { useDependencies } from '../dependencies/dependencies-context';
import { CalibrationNotice } from '../heading/calibration-notice';
import { useCompassStatus } from '../heading/heading-provider';
import { LocationNotice } from '../location/location-notice';
import { usePosition } from '../location/location-provider';
import { useLicenceWarning } from '../sites/licence-warning';
import { TYPE_LABELS } from '../sites/type-labels';
import type { Action } from '../ui/button';
import { Icon, type IconProps } from '../ui/icon';
import { Notice } from '../ui/notice';

const PRECISE_LOCATION_ADVICE = 'Step into the open, and allow precise location for Cooee.';

interface WarningProps extends Pick<IconProps, 'icon'> {
  title: string;
  message: string;
  action?: Action;
}

function Warning({ icon, ...props }: WarningProps): ReactNode {
  return <Notice graphic={<Icon icon={icon} size={28} color="warning" />} {...props} />;
}

function AccuracyWarning({ guidance }: { guidance: Guidance }): ReactNode {
  const { systemSettings } = useDependencies();
  const accuracyM = usePosition()?.accuracyM ?? 0;
  if (guidance.mode === 'no-position') return null;
  if (guidance.mode !== 'too-close' && !guidance.isApproximate) return null;
  if (accuracyM > MAX_PRECISE_ACCURACY_M) {
    const message = `Your position could be out by ${formatDistance(accuracyM / 1000)}. ${PRECISE_LOCATION_ADVICE}`;
    return (
      <Warning
        icon={Locate}
        title="Approximate location"
        message={message}
        action={{ label: 'Open settings', onPress: () => systemSettings.openAppSettings() }}
      />
    );
  }
  return (
    <Warning
      icon={Locate}
      title="You’re close to the mast"
      message="GPS can’t give an exact direction this close. Look for the mast and aim by eye."
    />
  );
}

interface GuidanceNoticesProps {
  site: IndexedSite;
  type: TransmitterType;
  guidance: Guidance;
}

/** Every reason to doubt the dial. Usually there is none. */
export function GuidanceNotices({ site, type, guidance }: GuidanceNoticesProps): ReactNode {
  const { requiresFlatPose } = useCompassStatus();
  const licenceWarning = useLicenceWarning(getTransmittersOfType(site, type));
  return (
    <>
      <LocationNotice />
      <AccuracyWarning guidance={guidance} />
      <CalibrationNotice />
      {guidance.mode === 'no-compass' && (
        <Warning
          icon={Compass}
          title="No compass reading"
          message="The dial shows north at the top. Use the magnetic bearing with a hand compass."
        />
      )}
      {requiresFlatPose && (
        <Warning
          icon={Compass}
          title="Hold the phone flat"
          message="This phone’s compass is only right with the screen facing up."
        />
      )}
      {licenceWarning !== null && (
        <Warning
          icon={CalendarX}
          title={licenceWarning}
          message={`${TYPE_LABELS[type]} from this site may not be on air.`}
        />
      )}
    </>
  );
}
