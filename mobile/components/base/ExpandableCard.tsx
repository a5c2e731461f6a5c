import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ListCard } from './Card';

const INITIAL_ROW_COUNT = 10;
const ROW_COUNT_INCREMENT = 100;

interface Props<Item> {
  items: readonly Item[];
  /** Must set the row's `key`. */
  renderRow: (item: Item) => ReactElement;
  footer?: ReactNode;
}

/** A card inside a scrolling screen that renders its first rows, and more on request. */
export function ExpandableCard<Item>({ items, renderRow, footer }: Props<Item>) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(items.length - rowCount, ROW_COUNT_INCREMENT);

  return (
    <ListCard>
      {items.slice(0, rowCount).map(renderRow)}
      {nextRowCount > 0 && (
        <Button
          variant="text"
          label={t('showMore', { total: nextRowCount })}
          onPress={() => setRowCount(rowCount + nextRowCount)}
        />
      )}
      {footer}
    </ListCard>
  );
}
