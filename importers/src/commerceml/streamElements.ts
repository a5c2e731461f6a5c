import { SaxesParser } from 'saxes';

import { InputError } from '../errors';
import { type ByteChunks, decodeChunks } from './decodeChunks';

export interface XmlElement {
  /** The local name: namespaces vary between versions. */
  name: string;
  lineNumber: number;
  attributes: Record<string, string>;
  text: string;
  children: XmlElement[];
}

const ROOT_NAME = 'КоммерческаяИнформация';
/** Bounds the memory that one selected element or one text node takes. */
const MAX_ELEMENT_LENGTH = 20_000_000;

/**
 * Calls the handler of each element whose `parent/name` is a key of `handlers`, holding one such
 * element in memory at a time. Throws an InputError if the document is not well-formed CommerceML.
 */
export async function streamElements(
  chunks: ByteChunks,
  handlers: Record<string, (element: XmlElement) => void>,
): Promise<void> {
  const parser = new SaxesParser();
  /** The ancestors of the current position that are outside any selected element. */
  const outerNames: string[] = [];
  const openElements: XmlElement[] = [];
  let releasedPosition = 0;
  const getHandler = (name: string) => handlers[`${outerNames.at(-1)}/${name}`];

  function appendText(text: string): void {
    const element = openElements.at(-1);
    if (element) element.text += text;
  }

  parser.on('error', () => {
    throw new InputError('xml_malformed', { line: parser.line });
  });
  parser.on('doctype', () => {
    throw new InputError('xml_doctype');
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', ({ name: qualifiedName, attributes }) => {
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    if (outerNames.length === 0 && name !== ROOT_NAME) throw new InputError('not_commerceml');
    if (openElements.length === 0 && !getHandler(name)) return void outerNames.push(name);
    const element = { name, attributes, lineNumber: parser.line, text: '', children: [] };
    openElements.at(-1)?.children.push(element);
    openElements.push(element);
  });
  parser.on('closetag', () => {
    const element = openElements.pop();
    if (openElements.length > 0) return;
    releasedPosition = parser.position;
    if (element) getHandler(element.name)?.(element);
    else outerNames.pop();
  });

  let length = 0;
  for await (const text of decodeChunks(chunks)) {
    parser.write(text);
    length += text.length;
    if (length - releasedPosition > MAX_ELEMENT_LENGTH)
      throw new InputError('xml_element_too_large', { line: parser.line });
  }
  parser.close();
}

export function findChild(element: XmlElement | undefined, name: string) {
  return element?.children.find((child) => child.name === name);
}

/** Returns undefined for an absent or empty child, so that it clears no stored value. */
export function getChildText(element: XmlElement | undefined, name: string): string | undefined {
  return findChild(element, name)?.text.replace(/\s+/g, ' ').trim() || undefined;
}
