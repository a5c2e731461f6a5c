import { mergeConfig } from 'vite';

import panelConfig from '../../web/vite.config.ts';

export default mergeConfig(panelConfig, { publicDir: '../../web/public' });
