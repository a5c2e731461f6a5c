import { SignedUrlMediaStore } from '@shelfroute/mobile/services/SignedUrlMediaStore';
import type { RemoteMediaFile, UploadFile } from '@shelfroute/mobile/types/files';
import type { Functions } from 'firebase/functions';

import { LOOPBACK_HOST } from './ports';

/** Signed URLs name the loopback address, which on a phone is the phone. This uses `host` instead. */
export class ForwardedMediaStore extends SignedUrlMediaStore {
  constructor(
    functions: Functions,
    uploadFile: UploadFile,
    private readonly host: string,
  ) {
    super(functions, (localUri, url, options) =>
      uploadFile(localUri, url.replace(LOOPBACK_HOST, host), options),
    );
  }

  override async getDownloadUrl(item: RemoteMediaFile): Promise<string | null> {
    const url = await super.getDownloadUrl(item);
    return url?.replace(LOOPBACK_HOST, this.host) ?? null;
  }
}
