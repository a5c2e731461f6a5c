import { AwsClient } from 'aws4fetch';
import { once } from 'es-toolkit';

import { getSettings, type Settings } from './settings';

const REQUEST_TIMEOUT_MS = 120_000;
const RETRY_COUNT = 3;

type StorageSettings = Pick<Settings, Extract<keyof Settings, `STORAGE_${string}`>>;

export interface StoredObject {
  path: string;
  sizeBytes: number;
  etag: string;
}

export interface UploadOptions {
  contentType: string;
  sizeBytes: number;
  expiresInS: number;
}

/** One bucket of an S3-compatible server. */
export class ObjectStorage {
  private readonly client: AwsClient;
  private readonly bucketUrl: string;

  constructor(settings: StorageSettings) {
    this.bucketUrl = `${settings.STORAGE_ENDPOINT.replace(/\/$/, '')}/${settings.STORAGE_BUCKET}`;
    this.client = new AwsClient({
      service: 's3',
      region: settings.STORAGE_REGION,
      accessKeyId: settings.STORAGE_ACCESS_KEY_ID,
      secretAccessKey: settings.STORAGE_SECRET_ACCESS_KEY,
      retries: RETRY_COUNT,
    });
  }

  /** Returns a URL that accepts a PUT with exactly this content type and size. */
  createUploadUrl(path: string, { contentType, sizeBytes, expiresInS }: UploadOptions) {
    const headers = { 'content-type': contentType, 'content-length': String(sizeBytes) };
    return this.signUrl(path, expiresInS, { method: 'PUT', headers });
  }

  createDownloadUrl(path: string, expiresInS: number) {
    return this.signUrl(path, expiresInS, { method: 'GET' });
  }

  async putObject(path: string, body: string | Uint8Array<ArrayBuffer>, contentType: string) {
    const headers = { 'content-type': contentType };
    await this.sendRequest(this.getObjectUrl(path), { method: 'PUT', headers, body });
  }

  /** Returns the response, whose body can be streamed, or null when the object does not exist. */
  async getObject(path: string): Promise<Response | null> {
    const response = await this.sendRequest(this.getObjectUrl(path), { method: 'GET' }, [404]);
    return response.ok ? response : null;
  }

  /** Succeeds when the object does not exist. */
  async deleteObject(path: string): Promise<void> {
    await this.sendRequest(this.getObjectUrl(path), { method: 'DELETE' }, [404]);
  }

  /** Returns every object whose path starts with `prefix`, ordered by path. */
  async listObjects(prefix: string): Promise<StoredObject[]> {
    // Loaded on demand to keep the XML parser out of every function's cold start.
    const { parseObjectList } = await import('./parseObjectList');
    const objects: StoredObject[] = [];
    let continuationToken: string | undefined;
    do {
      const url = new URL(`${this.bucketUrl}?list-type=2&prefix=${encodeURIComponent(prefix)}`);
      if (continuationToken) url.searchParams.set('continuation-token', continuationToken);
      const response = await this.sendRequest(url, { method: 'GET' });
      const page = parseObjectList(await response.text());
      objects.push(...page.objects);
      continuationToken = page.continuationToken;
    } while (continuationToken);
    return objects;
  }

  private getObjectUrl(path: string): URL {
    const segments = path.split('/');
    // URL parsing resolves dot segments, which would address an object outside the given prefix.
    if (segments.some((segment) => ['', '.', '..'].includes(segment))) {
      throw new RangeError(`path must have no empty or dot segment, received "${path}"`);
    }
    return new URL(`${this.bucketUrl}/${segments.map(encodeURIComponent).join('/')}`);
  }

  private async signUrl(path: string, expiresInS: number, init: RequestInit): Promise<string> {
    const url = this.getObjectUrl(path);
    url.searchParams.set('X-Amz-Expires', String(expiresInS));
    const aws = { signQuery: true, allHeaders: true };
    const request = await this.client.sign(url, { ...init, aws });
    return request.url;
  }

  private async sendRequest(url: URL, init: RequestInit, expectedErrorStatuses: number[] = []) {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await this.client.fetch(url, { ...init, signal });
    if (!response.ok && !expectedErrorStatuses.includes(response.status)) {
      throw new Error(`${init.method} ${url.pathname} failed with status ${response.status}`);
    }
    return response;
  }
}

export const getObjectStorage = once(() => new ObjectStorage(getSettings()));
