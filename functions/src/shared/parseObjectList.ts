import { create } from 'xmlbuilder2';

import type { StoredObject } from './objectStorage';

type XmlNode = ReturnType<typeof create>;

function getChildText(parent: XmlNode, name: string): string {
  return parent.find(({ node }) => node.nodeName === name)?.node.textContent ?? '';
}

/** Parses one page of an S3 ListObjectsV2 response. The last page has an empty token. */
export function parseObjectList(xml: string) {
  const root = create(xml).root();
  const objects = root
    .filter(({ node }) => node.nodeName === 'Contents')
    .map((entry): StoredObject => ({
      path: getChildText(entry, 'Key'),
      sizeBytes: Number(getChildText(entry, 'Size')),
      etag: getChildText(entry, 'ETag'),
    }));
  return { objects, continuationToken: getChildText(root, 'NextContinuationToken') };
}
