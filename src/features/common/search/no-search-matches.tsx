import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { EmptyState } from '@/features/common/ui/feedback/empty-state';

export function NoSearchMatches({ query }: { query: string }): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title={`Nothing matches “${query}”`}
      message={
        'Try a site, a town, a station (triple\u00a0j), a frequency (105.7) or a TV channel (RF\u00a012).'
      }
    />
  );
}
