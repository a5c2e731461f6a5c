import { expect, test } from 'vitest';

import { parseObjectList } from './parseObjectList';

test('reads the objects and the continuation token, decoding entities', () => {
  const xml = `<?xml version="1.0" encoding="UTF-8"?>
    <ListBucketResult xmlns="http://s3.amazonaws.com/doc/2006-03-01/">
      <NextContinuationToken>token</NextContinuationToken>
      <Contents><Key>in/R&amp;D.csv</Key><ETag>&quot;abc&quot;</ETag><Size>12</Size></Contents>
    </ListBucketResult>`;

  expect(parseObjectList(xml)).toEqual({
    objects: [{ path: 'in/R&D.csv', sizeBytes: 12, etag: '"abc"' }],
    continuationToken: 'token',
  });
});
