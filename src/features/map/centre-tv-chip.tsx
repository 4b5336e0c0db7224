import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useMemo, useState, type ReactNode } from 'react';

import { MapChip } from './map-chip';
import type { MapCamera } from '../../domain/map-camera';
import { unprojectPoint } from '../../domain/map-projection';
import type { IndexedSite } from '../../domain/site-index';
import { shouldAdviseSatelliteTv } from '../../domain/tv-recommendation';
import { SignalBars } from '../sites/signal-grade-label';
import { TvChoiceRow } from '../sites/tv-choice-row';
import { useTvRecommendations } from '../sites/use-tv-recommendations';
import { RowCard } from '../ui/card';
import { Hint } from '../ui/hint';
import { ScrollContent } from '../ui/screen';
import { Sheet } from '../ui/sheet';

interface CentreTvChipProps {
  camera: MapCamera;
  onSelectSite: (site: IndexedSite) => void;
}

/** Names the best TV site for the point under the crosshair, and opens the choices there. */
export function CentreTvChip({ camera, onSelectSite }: CentreTvChipProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const centre = useMemo(() => unprojectPoint(camera), [camera]);
  const choices = useTvRecommendations(centre);
  const [bestChoice] = choices;
  const label = `TV at map centre: ${bestChoice?.site.name ?? 'none in range'}`;

  function selectSite(site: IndexedSite): void {
    setIsSheetOpen(false);
    onSelectSite(site);
  }

  return (
    <>
      <MapChip
        label={label}
        aria-label={bestChoice ? `${label}, ${bestChoice.signalGrade} estimate` : label}
        graphic={<SignalBars signalGrade={bestChoice?.signalGrade ?? 'Unlikely'} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="TV at map centre" onClose={() => setIsSheetOpen(false)}>
          <ScrollContent>
            {bestChoice && (
              <>
                <Hint>
                  Best first, measured from the centre of the map. Hills can block a signal.
                </Hint>
                <RowCard>
                  {choices.map((choice) => (
                    <TvChoiceRow
                      key={choice.site.id}
                      recommendation={choice}
                      origin={centre}
                      onPress={() => selectSite(choice.site)}
                    />
                  ))}
                </RowCard>
              </>
            )}
            {shouldAdviseSatelliteTv(choices) && (
              <Hint icon={SatelliteDish} color="warning">
                An antenna may not work at this spot. Plan on VAST satellite TV.
              </Hint>
            )}
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}
