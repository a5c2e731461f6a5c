/** The only bucket and key pair of the local object server. */
export const LOCAL_STORAGE = {
  bucket: 'shelfroute',
  region: 'us-east-1',
  accessKeyId: 'dev-access-key',
  secretAccessKey: 'dev-secret-key',
};
