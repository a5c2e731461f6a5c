import { onRequest } from 'firebase-functions/v2/https';

/** The address of 1C's "exchange with site". */
export const exchangeWith1c = onRequest(
  { timeoutSeconds: 120, concurrency: 10 },
  async (request, response) => {
    // Loaded on demand to keep the XML libraries out of every function's cold start.
    const { handleExchange } = await import('./handleExchange');
    const reply = await handleExchange(request);
    response
      .set('Cache-Control', 'no-store')
      .type(reply.startsWith('<?xml') ? 'application/xml' : 'text/plain')
      .send(reply);
  },
);
