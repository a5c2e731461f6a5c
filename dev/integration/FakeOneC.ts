import { create } from 'xmlbuilder2';

export interface ExchangeAccount {
  url: string;
  user: string;
  password: string;
}

/** Returns the `Номер` of each order in a CommerceML document. */
export function listOrderNumbers(xml: string): string[] {
  return create(xml)
    .root()
    .filter(({ node }) => node.nodeName === 'Номер', false, true)
    .map(({ node }) => node.textContent ?? '');
}

/** Plays the client side of 1C's "exchange with site". A `failure` reply is thrown as an Error. */
export class FakeOneC {
  private cookie = '';

  constructor(private readonly account: ExchangeAccount) {}

  async signIn(type: 'catalog' | 'sale'): Promise<void> {
    const [, name, value] = (await this.send({ type, mode: 'checkauth' })).split('\n');
    this.cookie = `${name}=${value}`;
  }

  /** Uploads `files` in parts of at most `maxPartBytes`, and then imports each. */
  async sendCatalogue(files: Record<string, string | Buffer>, maxPartBytes = Infinity) {
    const type = 'catalog';
    await this.signIn(type);
    const [, fileLimit] = (await this.send({ type, mode: 'init' })).split('file_limit=');
    const partBytes = Math.min(maxPartBytes, Number(fileLimit));
    for (const [filename, content] of Object.entries(files)) {
      const bytes = Buffer.from(content);
      for (let offset = 0; offset < bytes.length; offset += partBytes)
        await this.send(
          { type, mode: 'file', filename },
          bytes.subarray(offset, offset + partBytes),
        );
    }
    for (const filename of Object.keys(files)) {
      let reply;
      do reply = await this.send({ type, mode: 'import', filename });
      while (reply.startsWith('progress'));
    }
    await this.send({ type, mode: 'complete' });
  }

  /** Starts a new session and returns the orders document. */
  async queryOrders(): Promise<string> {
    await this.signIn('sale');
    return this.send({ type: 'sale', mode: 'query' });
  }

  async confirmOrders(): Promise<void> {
    await this.send({ type: 'sale', mode: 'success' });
  }

  async send(query: Record<string, string>, body?: Uint8Array): Promise<string> {
    const { url, user, password } = this.account;
    const response = await fetch(`${url}?${new URLSearchParams(query)}`, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Basic ${btoa(`${user}:${password}`)}`, cookie: this.cookie },
      body: body && new Uint8Array(body),
    });
    const reply = await response.text();
    if (!response.ok || reply.startsWith('failure'))
      throw new Error(`mode=${query.mode}: ${reply}`);
    return reply;
  }
}
