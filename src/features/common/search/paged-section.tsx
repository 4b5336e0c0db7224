import { useState, type ReactNode } from 'react';

import { formatCount } from '@/features/common/text/format';
import { Button } from '@/features/common/ui/controls/button';
import { RowCard } from '@/features/common/ui/layout/card';
import { Section } from '@/features/common/ui/layout/section';

interface PagedSectionProps<Item> {
  title: string;
  itemName: string;
  items: readonly Item[];
  initialCount: number;
  pageSize: number;
  renderItem: (item: Item, index: number) => ReactNode;
}

/** The first `initialCount` of `items`, with a button that adds `pageSize` more. */
export function PagedSection<Item>({
  title,
  itemName,
  items,
  initialCount,
  pageSize,
  renderItem,
}: PagedSectionProps<Item>): ReactNode {
  const [extraCount, setExtraCount] = useState(0);
  if (items.length === 0) return null;
  const visibleCount = initialCount + extraCount;
  const nextPageSize = Math.min(items.length - visibleCount, pageSize);
  return (
    <Section title={title}>
      <RowCard>
        {items.slice(0, visibleCount).map(renderItem)}
        {nextPageSize > 0 && (
          <Button
            variant="link"
            label={`Show ${formatCount(nextPageSize, `more ${itemName}`)}`}
            onPress={() => setExtraCount(extraCount + pageSize)}
          />
        )}
      </RowCard>
    </Section>
  );
}
