import { Platform } from 'react-native'

/* eslint-disable @typescript-eslint/no-require-imports -- Native libraries throw on import in a browser, so only one entry may be evaluated. */
if (Platform.OS === 'web') require('./start-preview')
else require('./start-phone')
