import { Fragment, useState, type ReactNode } from 'react';
import { Button } from './Button';

const PAGE_SIZE = 12;

interface PagedItemsProps<Item> {
  readonly items: readonly Item[];
  readonly renderItem: (item: Item) => ReactNode;
}

/** Renders a page of items at a time, for unbounded lists inside scrolling content. */
export function PagedItems<Item>({ items, renderItem }: PagedItemsProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = items.length - visibleCount;
  return (
    <>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="outline"
          label={`${hiddenCount} more`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
