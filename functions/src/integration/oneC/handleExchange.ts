import { buffer } from 'node:stream/consumers';

import { AppError } from '@shelfroute/core/errors';
import * as logger from 'firebase-functions/logger';
import type { Request } from 'firebase-functions/v2/https';
import { z } from 'zod';

import { parseInput } from '../../shared/parseInput';
import { appendPart, MAX_PART_BYTES, pollImport } from './catalogueExchange';
import { confirmOrders, queryOrders } from './orderExchange';
import { COOKIE_NAME, requireSession, startSession } from './sessions';

const querySchema = z.object({
  type: z.enum(['catalog', 'sale']),
  mode: z.enum([
    'checkauth',
    'init',
    'file',
    'import',
    'query',
    'success',
    'deactivate',
    'complete',
  ]),
  filename: z.string().default(''),
});

async function getReply(request: Request): Promise<string> {
  const { type, mode, filename } = parseInput(querySchema, request.query, 'query');
  if (mode === 'checkauth') {
    const cookieValue = await startSession(request.get('authorization') ?? '', request.ip ?? '');
    return `success\n${COOKIE_NAME}\n${cookieValue}`;
  }

  const session = await requireSession(request.get('cookie') ?? '');
  if (mode === 'init') return `zip=no\nfile_limit=${MAX_PART_BYTES}`;
  if (type === 'catalog' && mode === 'import') return pollImport(session, filename);
  if (type === 'sale' && mode === 'query') return queryOrders(session);
  if (type === 'sale' && mode === 'success') await confirmOrders(session);
  if (type === 'catalog' && mode === 'file') {
    // The runtime leaves the body unread when the request has no Content-Type.
    await appendPart(session, filename, request.rawBody ?? (await buffer(request)));
  }
  return 'success';
}

/** Returns the body of the reply to one request of 1C, which reads failures from the body too. */
export async function handleExchange(request: Request): Promise<string> {
  try {
    return await getReply(request);
  } catch (error) {
    if (error instanceof AppError) return `failure\n${error.message}`;
    logger.error('1C exchange failed', error);
    return 'failure\ninternal error';
  }
}
