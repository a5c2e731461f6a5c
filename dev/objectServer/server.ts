import cors from 'cors';
import express, { type Request, type Response } from 'express';
import { create } from 'xmlbuilder2';
import { z } from 'zod';

import type { ObjectDirectory } from './ObjectDirectory';
import { LOCAL_STORAGE } from './settings';
import { getSignatureError } from './signature';

const listQuerySchema = z.object({
  prefix: z.string().default(''),
  'continuation-token': z.string().default(''),
  'max-keys': z.coerce.number().default(1000),
});

function sendXml(response: Response, status: number, document: object): void {
  response.status(status).type('xml').send(create(document).end());
}

function getKey(request: Request<{ key: string[] }>): string {
  return request.params.key.join('/');
}

/** Creates the subset of S3 that the functions use, with path-style addresses. */
export function createObjectServer(objects: ObjectDirectory) {
  const bucket = express.Router();

  bucket.get('/', async (request, response) => {
    const query = listQuerySchema.parse(request.query);
    const keys = (await objects.listKeys(query.prefix)).filter(
      (key) => key > query['continuation-token'],
    );
    const pageKeys = keys.slice(0, query['max-keys']);
    const page = await Promise.all(pageKeys.map((key) => objects.describeObject(key)));
    const isTruncated = keys.length > pageKeys.length;
    sendXml(response, 200, {
      ListBucketResult: {
        Name: LOCAL_STORAGE.bucket,
        KeyCount: page.length,
        IsTruncated: isTruncated,
        ...(isTruncated && { NextContinuationToken: pageKeys.at(-1) }),
        Contents: page.map(({ key, modifiedAt, etag, size }) => ({
          Key: key,
          LastModified: modifiedAt.toISOString(),
          ETag: etag,
          Size: size,
        })),
      },
    });
  });

  bucket.get('/*key', async (request, response) => {
    const key = getKey(request);
    if (!objects.hasObject(key)) return sendXml(response, 404, { Error: { Code: 'NoSuchKey' } });
    const { path, contentType, etag } = await objects.describeObject(key);
    const headers = {
      'Content-Type': contentType,
      ETag: etag,
      'Cross-Origin-Resource-Policy': 'cross-origin',
    };
    const disposition = request.query['response-content-disposition'];
    if (typeof disposition === 'string') response.set('Content-Disposition', disposition);
    response.sendFile(path, { dotfiles: 'allow', headers });
  });

  bucket.put('/*key', async (request, response) => {
    const contentType = request.get('Content-Type') ?? 'application/octet-stream';
    await objects.putObject(getKey(request), contentType, request);
    response.end();
  });

  bucket.delete('/*key', async (request, response) => {
    await objects.deleteObject(getKey(request));
    response.status(204).end();
  });

  return express()
    .use(cors())
    .use(async (request, response, next) => {
      const errorCode = await getSignatureError(request);
      if (errorCode) sendXml(response, 403, { Error: { Code: errorCode } });
      else next();
    })
    .use(`/${LOCAL_STORAGE.bucket}`, bucket);
}
