import type { ReactNode } from 'react';

import type { Position } from '../../domain/location';
import type { TvRecommendation } from '../../domain/tv-recommendation';
import { openArrow } from '../sites/site-routes';
import { TvChoiceRow } from '../sites/tv-choice-row';
import { RowCard } from '../ui/card';
import { Hint } from '../ui/hint';
import { ScrollContent } from '../ui/screen';
import { Sheet } from '../ui/sheet';

interface TvChoicesSheetProps {
  recommendations: readonly TvRecommendation[];
  position: Position;
  onClose: () => void;
}

export function TvChoicesSheet({
  recommendations,
  position,
  onClose,
}: TvChoicesSheetProps): ReactNode {
  function selectSite(siteId: string): void {
    onClose();
    openArrow(siteId, 'DTV');
  }

  return (
    <Sheet title="TV choices, best first" onClose={onClose}>
      <ScrollContent>
        <Hint>Hills and buildings can block a signal. If one choice fails, try the next.</Hint>
        <RowCard>
          {recommendations.map((recommendation) => (
            <TvChoiceRow
              key={recommendation.site.id}
              recommendation={recommendation}
              origin={position}
              onPress={() => selectSite(recommendation.site.id)}
            />
          ))}
        </RowCard>
      </ScrollContent>
    </Sheet>
  );
}
