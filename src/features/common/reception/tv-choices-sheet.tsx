import type { ReactNode } from 'react';

import type { Coordinates } from '@/domain/geo/geodesy';
import type { TvRecommendation } from '@/domain/reception/tv-recommendation';
import { Hint } from '@/features/common/ui/feedback/hint';
import { Sheet } from '@/features/common/ui/feedback/sheet';
import { RowCard } from '@/features/common/ui/layout/card';
import { ScrollContent } from '@/features/common/ui/layout/screen';

import { listTvAdvice } from './tv-advice';
import { TvChoiceRow } from './tv-choice-row';

interface TvChoicesSheetProps {
  title: string;
  recommendations: readonly TvRecommendation[];
  origin: Coordinates;
  onSelect: (recommendation: TvRecommendation) => void;
  onClose: () => void;
}

export function TvChoicesSheet({
  title,
  recommendations,
  origin,
  onSelect,
  onClose,
}: TvChoicesSheetProps): ReactNode {
  function selectChoice(recommendation: TvRecommendation): void {
    onClose();
    onSelect(recommendation);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollContent>
        {recommendations.length > 0 && (
          <>
            <Hint>
              Trees and buildings can block a signal too. If one choice fails, try the next.
            </Hint>
            <RowCard>
              {recommendations.map((recommendation, index) => (
                <TvChoiceRow
                  key={recommendation.site.id}
                  recommendation={recommendation}
                  number={index + 1}
                  origin={origin}
                  onPress={() => selectChoice(recommendation)}
                />
              ))}
            </RowCard>
          </>
        )}
        {listTvAdvice(recommendations, origin).map((advice) => (
          <Hint key={advice} color="warning">
            {advice}
          </Hint>
        ))}
      </ScrollContent>
    </Sheet>
  );
}
