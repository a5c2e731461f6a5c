import type { ReportValue } from '../reportColumn';
import type { SheetLayout } from './sheet';
import { type SheetContent, writeWorkbook } from './writeWorkbook';

export type WorkbookRequest =
  | { action: 'addSheet'; layout: SheetLayout }
  | { action: 'addRows'; rows: ReportValue[][] }
  | { action: 'write'; timeZone: string };

const sheets: SheetContent[] = [];

// Replies to `write` with a Blob. A failure reaches the page as the worker's `error` event.
self.onmessage = ({ data: request }: MessageEvent<WorkbookRequest>) => {
  if (request.action === 'addSheet') sheets.push({ layout: request.layout, rows: [] });
  else if (request.action === 'addRows') sheets.at(-1)?.rows.push(...request.rows);
  else writeWorkbook(sheets, request.timeZone).then((file) => self.postMessage(file), reportError);
};
