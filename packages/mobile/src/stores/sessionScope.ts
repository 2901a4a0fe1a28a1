// Gives a feature one instance of its store per session.

import type { PassengerSession } from './passengerSession';

/** The returned getter calls `create` once for each session. */
export function scopeToSession<Value>(
  create: (session: PassengerSession) => Value
): (session: PassengerSession) => Value {
  const valueBySession = new WeakMap<PassengerSession, Value>();
  return session => {
    const value = valueBySession.get(session) ?? create(session);
    valueBySession.set(session, value);
    return value;
  };
}
