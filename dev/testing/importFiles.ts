const FIRST_CYRILLIC_BYTE = 0xc0;

export function encodeUtf8(...lines: string[]): Uint8Array {
  return new TextEncoder().encode(lines.join('\n'));
}

/** Encodes ASCII and the letters А to я, with the line endings that Excel writes. */
export function encodeWindows1251(...lines: string[]): Buffer {
  const bytes = [...lines.join('\r\n')].map((character) => {
    const cyrillicIndex = character.charCodeAt(0) - 'А'.charCodeAt(0);
    return cyrillicIndex < 0 ? character.charCodeAt(0) : FIRST_CYRILLIC_BYTE + cyrillicIndex;
  });
  return Buffer.from(bytes);
}
