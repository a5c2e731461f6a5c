import { getLocalUrl, getPorts } from '@shelfroute/dev/ports';
import { getPortOffset } from '@shelfroute/dev/stack/environment';

const ports = getPorts(getPortOffset());

export const PANEL_URL = getLocalUrl(ports.panel);
export const PHONE_URL = getLocalUrl(ports.phone);
export const INBOX_URL = getLocalUrl(ports.inbox);
