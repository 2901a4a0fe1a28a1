// Key-value storage in the app's own async-storage database.

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../ports/storage';

export const storage: KeyValueStorage = createAsyncStorage('vaivem');
