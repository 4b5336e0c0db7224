import type { ReactNode } from 'react';

import { FigureEightPicture } from './figure-eight-picture';
import { useCompassStatus } from './heading-provider';
import { Notice } from '../ui/notice';

/** Empty unless the compass reports poor accuracy. */
export function CalibrationNotice(): ReactNode {
  const { needsCalibration } = useCompassStatus();
  if (!needsCalibration) return null;
  return (
    <Notice
      graphic={<FigureEightPicture />}
      title="Calibrate compass"
      message="Wave the phone in a figure eight, away from metal."
    />
  );
}
