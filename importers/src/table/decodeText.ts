import { getEncoding } from 'encoding-sniffer/sniffer';

import { InputError } from '../errors';

const BYTE_ORDER_MARK_LENGTH = 3;
const CYRILLIC_WORD = /[а-яё]{3}/i;
const MIXED_SCRIPT_WORD = /[a-z]\p{sc=Cyrillic}|\p{sc=Cyrillic}[a-z]/iu;

/** Decodes UTF-8, UTF-16 with a byte order mark, or Windows-1251, which Russian Excel and 1C write. */
export function decodeText(bytes: Uint8Array): string {
  const encoding = getEncoding(bytes.subarray(0, BYTE_ORDER_MARK_LENGTH), {
    defaultEncoding: 'UTF-8',
  });
  const unicodeText = new TextDecoder(encoding).decode(bytes);
  if (unicodeText.includes('\0')) throw new InputError('unsupported_format');
  if (!unicodeText.includes('\uFFFD')) return unicodeText;

  // Any bytes are valid Windows-1251, so damaged UTF-8 and Western text must be ruled out.
  const text = new TextDecoder('windows-1251').decode(bytes);
  const isDamagedUnicode = CYRILLIC_WORD.test(unicodeText) || text.includes('пїЅ');
  const isWestern = MIXED_SCRIPT_WORD.test(text) && !CYRILLIC_WORD.test(text);
  if (isDamagedUnicode || isWestern) throw new InputError('unsupported_encoding');
  return text;
}
