// The signed-in passenger's profile.

import { userSchema } from '@vaivem/shared';
import { defineResource } from './resource';

export const userResource = defineResource('/me', userSchema);
