import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Notice } from '@/features/common/ui/feedback/notice';
import { Icon } from '@/features/common/ui/icon';

import { FigureEightPicture } from './figure-eight-picture';
import type { AimingProblem } from './use-aiming-problem';

/** `problem` and its remedy as a banner. */
export function AimingProblemNotice({ problem }: { problem: AimingProblem }): ReactNode {
  const { kind, title, message, action } = problem;
  const graphic =
    kind === 'uncalibrated' ? (
      <FigureEightPicture />
    ) : (
      <Icon icon={TriangleAlert} size={28} color="warning" />
    );
  return <Notice graphic={graphic} title={title} message={message} action={action} />;
}
