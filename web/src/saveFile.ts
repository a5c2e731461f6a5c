import { MINUTE_MS } from '@shelfroute/core/days';

/** Downloads `file` as `fileName`. The browser reads the URL after the click, so it is revoked later. */
export function saveFile(file: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}
