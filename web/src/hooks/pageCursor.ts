/** The start of a page: the rows before it, and the sort value and id of the last of them. */
export interface PageCursor {
  offset: number;
  sortValue: number;
  id: string;
}

export function formatPageCursor({ offset, sortValue, id }: PageCursor): string {
  return `${offset}.${sortValue}.${id}`;
}

/** Returns null, which means the first page, for missing or malformed `text`. */
export function parsePageCursor(text: string | undefined): PageCursor | null {
  const [, offset, sortValue, id] = /^(\d+)\.(-?\d+)\.([\w-]+)$/.exec(text ?? '') ?? [];
  return id ? { offset: Number(offset), sortValue: Number(sortValue), id } : null;
}
