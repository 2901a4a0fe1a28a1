// Row types of the account tables.

import type { Language, SignInMethod } from '@vaivem/shared';
import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    authId: Generated<string>;
    email: string;
    googleSubject: string | null;
    name: Generated<string>;
    phone: string | null;
    language: Language;
    boardingStopId: string | null;
    returnBoardingStopId: string | null;
    addressStreet: Generated<string>;
    addressNumber: Generated<string>;
    addressDistrict: Generated<string>;
    addressCity: Generated<string>;
    createdAt: string;
  };
  preferences: {
    userId: string;
    pushDelay: Generated<boolean>;
    pushRouteChange: Generated<boolean>;
    pushHoliday: Generated<boolean>;
    pushGeneral: Generated<boolean>;
    emailDigest: Generated<boolean>;
  };
  favoriteLines: {
    userId: string;
    lineId: string;
    createdAt: string;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    deviceName: string | null;
    method: SignInMethod;
    createdAt: string;
    lastUsedAt: string;
    expiresAt: string;
  };
  emailCodes: {
    emailHash: string;
    purpose: 'sign_in' | 'delete_account';
    codeHash: string;
    attemptCount: number;
    expiresAt: string;
  };
  rateLimits: {
    key: string;
    points: number;
    /** Epoch milliseconds. */
    expire: number | null;
  };
}
