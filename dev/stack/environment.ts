import { LOCAL_STORAGE } from '../objectServer/settings';
import { getLocalUrl, getPorts, LOOPBACK_HOST, PROJECT_ID } from '../ports';

const MAX_PORT_OFFSET = 10_000;

/** Keeps Google's libraries from contacting a cloud metadata address, and listeners on loopback. */
export const LOOPBACK_VARIABLES = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:19998`,
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
};

export function getPortOffset(): number {
  const text = process.env.SHELFROUTE_PORT_OFFSET ?? '0';
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT_OFFSET) {
    throw new RangeError(
      `SHELFROUTE_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, received "${text}"`,
    );
  }
  return Number(text);
}

export function getFunctionSettings(portOffset: number) {
  const ports = getPorts(portOffset);
  return {
    MAIL_FROM: 'Shelfroute <no-reply@example.com>',
    PANEL_URL: getLocalUrl(ports.panel),
    STORAGE_ENDPOINT: getLocalUrl(ports.objectServer),
    STORAGE_BUCKET: LOCAL_STORAGE.bucket,
    STORAGE_REGION: LOCAL_STORAGE.region,
    STORAGE_ACCESS_KEY_ID: LOCAL_STORAGE.accessKeyId,
  };
}

export function getFunctionSecrets(portOffset: number) {
  return {
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${getPorts(portOffset).smtp}`,
    STORAGE_SECRET_ACCESS_KEY: LOCAL_STORAGE.secretAccessKey,
  };
}

/** Returns the variables that connect tests, the seed and the functions' code to a local stack. */
export function getBackendVariables(portOffset: number) {
  const ports = getPorts(portOffset);
  return {
    ...LOOPBACK_VARIABLES,
    ...getFunctionSettings(portOffset),
    ...getFunctionSecrets(portOffset),
    SHELFROUTE_PORT_OFFSET: String(portOffset),
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  };
}
