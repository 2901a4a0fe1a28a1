// The sample passenger's account, stars and preferences.

import { addFavorite } from '../../packages/server/src/services/account/favorites';
import { updatePreferences } from '../../packages/server/src/services/account/preferences';
import {
  findOrCreateUserId,
  updateUser,
} from '../../packages/server/src/services/account/users';
import type { ServiceContext } from '../../packages/server/src/services/context';
import {
  getLineByCode,
  getLineDetail,
} from '../../packages/server/src/services/lines/lines';
import { getOperatorNow } from '../../packages/server/src/services/operator/operatorTime';
import { SAMPLE_EMAIL, SAMPLE_PROFILE } from './profile';

const FAVORITE_LINE_CODES = ['07', '12'];
const BOARDING_STOP = { lineCode: '12', name: 'Metrô Armênia' };

/** Resolves to the user id. */
export async function seedSamplePassenger(
  context: ServiceContext
): Promise<string> {
  // Announcements older than an account count as read, so it predates them all.
  const createdAt = getOperatorNow(context).minus({ months: 7 }).toJSDate();
  const userId = await findOrCreateUserId(
    { ...context, clock: { now: () => createdAt } },
    SAMPLE_EMAIL,
    'en'
  );

  const { stops } = await getLineDetail(context, BOARDING_STOP.lineCode);
  await updateUser(context, userId, {
    ...SAMPLE_PROFILE,
    boardingStopId: stops.outbound.find(
      stop => stop.name === BOARDING_STOP.name
    )?.id,
    returnBoardingStopId: stops.return[0]?.id,
  });
  await updatePreferences(context, userId, {
    pushDelay: true,
    pushRouteChange: true,
    pushHoliday: true,
  });
  for (const code of FAVORITE_LINE_CODES) {
    const line = await getLineByCode(context, code);
    await addFavorite(context, userId, line.id);
  }
  return userId;
}
