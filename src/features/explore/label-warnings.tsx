import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import type { Origin } from '@/domain/geo/origin';
import type { IndexedSite } from '@/domain/sites/site-index';
import { useAimingProblem, type AimingProblem } from '@/features/common/heading/use-aiming-problem';
import type { SiteListing } from '@/features/common/sites/site-list-sheet';
import { formatCount } from '@/features/common/text/format';
import { useAnnouncement } from '@/features/common/ui/feedback/use-announcement';

import { PillButton } from './pill-button';

interface LabelWarningsProps {
  origin: Origin;
  /** An error in `origin` displaces this site's label the most. */
  nearestSite: IndexedSite;
  tooCloseSites: readonly IndexedSite[];
  onList: (listing: SiteListing) => void;
  onExplain: (problem: AimingProblem) => void;
}

/** Why labels may be misplaced or missing. The details open in a sheet, which fits any text size. */
export function LabelWarnings({
  origin,
  nearestSite,
  tooCloseSites,
  onList,
  onExplain,
}: LabelWarningsProps): ReactNode {
  const problem = useAimingProblem(origin, nearestSite);
  useAnnouncement(problem && `${problem.title}. ${problem.message}`);
  const tooCloseTitle = `${formatCount(tooCloseSites.length, 'site')} too close to label`;

  return (
    <>
      {problem && (
        <PillButton
          text={problem.title}
          color="warning"
          leadingIcon={TriangleAlert}
          trailingIcon={ChevronRight}
          onPress={() => onExplain(problem)}
        />
      )}
      {tooCloseSites.length > 0 && (
        <PillButton
          text={`${tooCloseSites.length} close by`}
          label={tooCloseTitle}
          leadingIcon={RadioTower}
          onPress={() => onList({ title: tooCloseTitle, sites: tooCloseSites })}
        />
      )}
    </>
  );
}
