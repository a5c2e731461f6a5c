import express, { type Request, type RequestHandler, type Response } from 'express';

export const CRM_TOKEN = 'dev-crm-token';

interface ReceivedRecord {
  id: string;
}

interface Receipt {
  rejected: { id: string; reason: string }[];
}

/** Implements docs/openapi.yaml in memory. It recognises a repeat by its idempotency key only. */
export class FakeCrm {
  readonly listings: Record<'products' | 'outlets', unknown[]> = { products: [], outlets: [] };
  readonly received: Record<'orders' | 'visits', ReceivedRecord[]> = { orders: [], visits: [] };
  readonly rejectionReasonsById = new Map<string, string>();
  /** Each of these answers one request, in order, in place of the normal handler. */
  readonly scriptedHandlers: RequestHandler[] = [];
  /** While true, a batch is stored but answered with 503, as when an acknowledgement is lost. */
  isDroppingReceipts = false;
  private readonly receiptsByKey = new Map<string, Receipt>();

  readonly app = express()
    .use(express.json({ limit: '20mb' }))
    .use((request, response, next) => {
      const handler = this.scriptedHandlers.shift();
      if (handler) handler(request, response, next);
      else if (request.get('authorization') === `Bearer ${CRM_TOKEN}`) next();
      else response.sendStatus(401);
    })
    .get('/products', (request, response) =>
      this.sendPage(this.listings.products, request, response),
    )
    .get('/outlets', (request, response) => this.sendPage(this.listings.outlets, request, response))
    .post('/orders', (request, response) =>
      this.receiveBatch(this.received.orders, request, response),
    )
    .post('/visits', (request, response) =>
      this.receiveBatch(this.received.visits, request, response),
    )
    .get('/received', (_request, response) => void response.json(this.received));

  private sendPage(records: unknown[], { query }: Request, response: Response): void {
    const start = Number(query.cursor ?? 0);
    const end = start + Number(query.limit);
    response.json({
      items: records.slice(start, end),
      next_cursor: end < records.length ? String(end) : null,
    });
  }

  private receiveBatch(store: ReceivedRecord[], request: Request, response: Response): void {
    const key = request.get('idempotency-key') ?? '';
    const { items } = request.body as { items: ReceivedRecord[] };
    if (!this.receiptsByKey.has(key)) {
      const rejected = items.flatMap(({ id }) => {
        const reason = this.rejectionReasonsById.get(id);
        return reason ? [{ id, reason }] : [];
      });
      store.push(...items.filter(({ id }) => !this.rejectionReasonsById.has(id)));
      this.receiptsByKey.set(key, { rejected });
    }
    if (this.isDroppingReceipts) response.set('Retry-After', '0').sendStatus(503);
    else response.json(this.receiptsByKey.get(key));
  }
}
