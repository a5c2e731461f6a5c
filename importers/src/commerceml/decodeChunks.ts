import { MAX_XML_SIZE_BYTES, MAX_XML_SIZE_MB } from '@shelfroute/core/records/integration';
import { getEncoding } from 'encoding-sniffer/sniffer';

import { InputError } from '../errors';

export type ByteChunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

type Decoder = InstanceType<typeof TextDecoder>;

/** Covers a byte order mark and an XML declaration. */
const HEAD_LENGTH = 200;

/** Whether a file that starts with `bytes` is XML. */
export function isXml(bytes: Uint8Array): boolean {
  const head = bytes.subarray(0, HEAD_LENGTH);
  const text = new TextDecoder(getEncoding(head, { defaultEncoding: 'UTF-8' })).decode(head);
  return text.trimStart().startsWith('<');
}

/** Reads the first chunk only. */
export async function startsWithXml(chunks: ByteChunks): Promise<boolean> {
  for await (const chunk of chunks) return isXml(chunk);
  return false;
}

function decodeChunk(decoder: Decoder, bytes: Uint8Array): string {
  try {
    return decoder.decode(bytes, { stream: true });
  } catch {
    throw new InputError('xml_encoding');
  }
}

function createDecoder(head: Uint8Array): Decoder {
  return new TextDecoder(getEncoding(head, { defaultEncoding: 'UTF-8' }), { fatal: true });
}

/** Decodes an XML file by its byte order mark or declaration, and enforces its size limit. */
export async function* decodeChunks(chunks: ByteChunks): AsyncGenerator<string> {
  let decoder: Decoder | undefined;
  let head = new Uint8Array();
  let sizeBytes = 0;
  for await (const chunk of chunks) {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_XML_SIZE_BYTES)
      throw new InputError('file_too_large', { max_size_mb: MAX_XML_SIZE_MB });
    if (decoder) {
      yield decodeChunk(decoder, chunk);
      continue;
    }
    head = new Uint8Array(await new Blob([head, new Uint8Array(chunk)]).arrayBuffer());
    if (head.length < HEAD_LENGTH) continue;
    decoder = createDecoder(head);
    yield decodeChunk(decoder, head);
  }
  if (!decoder) yield decodeChunk(createDecoder(head), head);
}
