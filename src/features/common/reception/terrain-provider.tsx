import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';

import type { Coordinates } from '@/domain/geo/geodesy';
import type { Terrain } from '@/domain/reception/terrain';
import type { TvSurvey } from '@/domain/reception/tv-recommendation';
import { createTvSurveyCache, type TvSurveyCache } from '@/domain/reception/tv-survey-cache';
import { useDependencies } from '@/features/common/dependencies/dependencies-context';
import { useRequiredContext } from '@/features/common/dependencies/use-required-context';
import { useSiteIndex } from '@/features/common/sites-store/sites-provider';

const RETRY_INTERVAL_MS = 30_000;

interface TerrainContextValue {
  terrain: Terrain | null;
  isLoading: boolean;
  surveyCache: TvSurveyCache;
}

const TerrainContext = createContext<TerrainContextValue | null>(null);

/** Renders `children` at once, loads the terrain behind them, and retries until that succeeds. */
export function TerrainProvider({ children }: { children: ReactNode }): ReactNode {
  const { loadTerrain, logError } = useDependencies();
  const siteIndex = useSiteIndex();
  const [terrain, setTerrain] = useState<Terrain | null>(null);
  const [failureCount, setFailureCount] = useState(0);

  useEffect(() => {
    function attemptLoad(): void {
      loadTerrain().then(setTerrain, (error: unknown) => {
        logError('Failed to load the terrain', error);
        setFailureCount(failureCount + 1);
      });
    }
    const timeoutId = setTimeout(attemptLoad, failureCount === 0 ? 0 : RETRY_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [failureCount, loadTerrain, logError]);

  // Explicit, because the cache holds state: a new one could change a standing user's answer.
  const surveyCache = useMemo(() => createTvSurveyCache(siteIndex, terrain), [siteIndex, terrain]);
  const isLoading = terrain === null && failureCount === 0;
  return <TerrainContext value={{ terrain, isLoading, surveyCache }}>{children}</TerrainContext>;
}

/** `null` until the terrain has loaded. */
export function useTerrain(): Terrain | null {
  return useRequiredContext(TerrainContext, 'TerrainProvider').terrain;
}

/** True until the first attempt to load the terrain succeeds or fails. */
export function useIsTerrainLoading(): boolean {
  return useRequiredContext(TerrainContext, 'TerrainProvider').isLoading;
}

/** `null` without an `origin`, and while the terrain loads. It changes after a 100 m move. */
export function useTvSurvey(origin: Coordinates | null): TvSurvey | null {
  const { isLoading, surveyCache } = useRequiredContext(TerrainContext, 'TerrainProvider');
  return origin && !isLoading ? surveyCache.getSurvey(origin) : null;
}
