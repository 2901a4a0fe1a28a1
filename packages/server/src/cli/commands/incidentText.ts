// Formats incidents for the terminal.

import type { IncidentTimelineEntry, StaffIncident } from '@vaivem/shared';
import type { ServiceContext } from '../../services/context';
import type { Page } from '../../services/pagination';
import { appendNextPageHint, formatInstant, formatShortId } from '../formats';
import { formatTable } from '../terminal';

const EXCERPT_LENGTH = 36;

function formatExcerpt(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const excerpt = characters.slice(0, EXCERPT_LENGTH).join('');
  return characters.length > EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

function formatState({ state, isAwaitingReply }: StaffIncident): string {
  return state === 'answered' && isAwaitingReply
    ? 'answered, passenger replied'
    : state;
}

// The prefix keeps a passenger's text from imitating a timeline entry.
function quoteText(text: string): string {
  return text.replace(/^/gm, '  > ');
}

export function formatIncidentPage(
  context: ServiceContext,
  { items, nextCursor }: Page<StaffIncident>
): string {
  if (items.length === 0) return 'No incidents match.';
  const table = formatTable(
    ['Id', 'Reported', 'State', 'Severity', 'Type', 'Lines', 'Description'],
    items.map(incident => [
      formatShortId(incident.id),
      formatInstant(context, incident.createdAt),
      formatState(incident),
      incident.severity,
      incident.type,
      formatExcerpt(incident.lineCodes.join(', ')),
      formatExcerpt(incident.description),
    ])
  );
  return appendNextPageHint(table, nextCursor);
}

function formatTimelineEntry(
  context: ServiceContext,
  entry: IncidentTimelineEntry
): string {
  const prefix = `${formatInstant(context, entry.createdAt)}  ${entry.authorRole}`;
  return entry.kind === 'reply'
    ? `${prefix} replied\n${quoteText(entry.body)}`
    : `${prefix} set ${entry.state}`;
}

export function formatIncidentDetail(
  context: ServiceContext,
  incident: StaffIncident
): string {
  const { passenger, trip } = incident;
  const passengerText = passenger
    ? [passenger.name, passenger.email, passenger.phone]
        .filter(Boolean)
        .join(', ')
    : 'deleted account';
  const tripText = trip
    ? `${formatInstant(context, trip.scheduledDeparture)} ${trip.direction}`
    : 'not given';
  return [
    `Incident   ${incident.id}`,
    `State      ${formatState(incident)}`,
    `Type       ${incident.type}, ${incident.severity} severity`,
    `Lines      ${incident.lineCodes.join(', ')}`,
    `Trip       ${tripText}`,
    `Occurred   ${formatInstant(context, incident.occurredAt)}`,
    `Passenger  ${passengerText}`,
    '',
    quoteText(incident.description),
    '',
    ...incident.timeline.map(entry => formatTimelineEntry(context, entry)),
  ].join('\n');
}
