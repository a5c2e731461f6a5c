import { AwsV4Signer } from 'aws4fetch';
import { parseISO } from 'date-fns/parseISO';
import type { Request } from 'express';

import { getLocalUrl } from '../ports';
import { LOCAL_STORAGE } from './settings';

const AUTHORIZATION_PATTERN = /Credential=(.+), ?SignedHeaders=(.+), ?Signature=(\w+)/;
/** S3 accepts a signed Authorization header for this long. */
const HEADER_VALIDITY_S = 15 * 60;

function parseQuerySignature({ searchParams }: URL) {
  return {
    credential: searchParams.get('X-Amz-Credential'),
    signedHeaders: searchParams.get('X-Amz-SignedHeaders'),
    signature: searchParams.get('X-Amz-Signature'),
    datetime: searchParams.get('X-Amz-Date'),
    validityS: Number(searchParams.get('X-Amz-Expires')),
  };
}

function parseHeaderSignature(request: Request) {
  const [, credential, signedHeaders, signature] =
    request.get('Authorization')?.match(AUTHORIZATION_PATTERN) ?? [];
  const datetime = request.get('X-Amz-Date');
  return { credential, signedHeaders, signature, datetime, validityS: HEADER_VALIDITY_S };
}

/** Checks the AWS Signature Version 4 of `request`. Returns the S3 error code, or null if valid. */
export async function getSignatureError(request: Request): Promise<string | null> {
  // URLs are signed for the loopback address, also when a phone reaches it through another one.
  const url = new URL(getLocalUrl(request.socket.localPort ?? 0) + request.originalUrl);
  const signQuery = url.searchParams.has('X-Amz-Signature');
  const { credential, signedHeaders, signature, datetime, validityS } = signQuery
    ? parseQuerySignature(url)
    : parseHeaderSignature(request);
  if (!credential || !signedHeaders || !datetime) return 'AccessDenied';
  if (!credential.startsWith(`${LOCAL_STORAGE.accessKeyId}/`)) return 'InvalidAccessKeyId';

  url.searchParams.delete('X-Amz-Signature');
  const signer = new AwsV4Signer({
    ...LOCAL_STORAGE,
    service: 's3',
    method: request.method,
    url: url.href,
    headers: Object.fromEntries(
      signedHeaders.split(';').map((name) => [name, request.get(name) ?? '']),
    ),
    datetime,
    signQuery,
    allHeaders: true,
  });
  if ((await signer.signature()) !== signature) return 'SignatureDoesNotMatch';
  return Date.now() <= parseISO(datetime).getTime() + validityS * 1000 ? null : 'AccessDenied';
}
