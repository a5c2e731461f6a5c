import { getPorts } from '../ports';

export const localPorts = getPorts(Number(import.meta.env.VITE_PORT_OFFSET ?? 0));
