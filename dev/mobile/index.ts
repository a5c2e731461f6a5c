import 'react-native-get-random-values';

import { Platform } from 'react-native';

// Each module throws when it is loaded on the other platform, and `import()` would register the
// root component too late.
/* eslint-disable @typescript-eslint/no-require-imports */
if (Platform.OS === 'web') require('./previewEntry');
else require('./phoneEntry');
