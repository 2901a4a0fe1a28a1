// Formats incidents for the terminal.

import type { IncidentTimelineEntry, StaffIncident } from '@vaivem/shared';
import type { Page } from '../../services/pagination';
import type { CommandRunner } from '../commandRunner';
import { formatTable } from '../terminal';

const SHORT_ID_LENGTH = 8;
const EXCERPT_LENGTH = 36;

export function formatShortId(id: string): string {
  return id.slice(0, SHORT_ID_LENGTH);
}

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
  runner: CommandRunner,
  { items, nextCursor }: Page<StaffIncident>
): string {
  if (items.length === 0) return 'No incidents match.';
  const table = formatTable(
    ['Id', 'Reported', 'State', 'Severity', 'Type', 'Lines', 'Description'],
    items.map(incident => [
      formatShortId(incident.id),
      runner.formatInstant(incident.createdAt),
      formatState(incident),
      incident.severity,
      incident.type,
      formatExcerpt(incident.lineCodes.join(', ')),
      formatExcerpt(incident.description),
    ])
  );
  return nextCursor ? `${table}\nNext page: --cursor ${nextCursor}` : table;
}

function formatTimelineEntry(
  runner: CommandRunner,
  entry: IncidentTimelineEntry
): string {
  const prefix = `${runner.formatInstant(entry.createdAt)}  ${entry.authorRole}`;
  return entry.kind === 'reply'
    ? `${prefix} replied\n${quoteText(entry.body)}`
    : `${prefix} set ${entry.state}`;
}

export function formatIncidentDetail(
  runner: CommandRunner,
  incident: StaffIncident
): string {
  const { passenger, trip } = incident;
  const passengerText = passenger
    ? [passenger.name, passenger.email, passenger.phone]
        .filter(Boolean)
        .join(', ')
    : 'deleted account';
  const tripText = trip
    ? `${runner.formatInstant(trip.scheduledDeparture)} ${trip.direction}`
    : 'not given';
  return [
    `Incident   ${incident.id}`,
    `State      ${formatState(incident)}`,
    `Type       ${incident.type}, ${incident.severity} severity`,
    `Lines      ${incident.lineCodes.join(', ')}`,
    `Trip       ${tripText}`,
    `Occurred   ${runner.formatInstant(incident.occurredAt)}`,
    `Passenger  ${passengerText}`,
    '',
    quoteText(incident.description),
    '',
    ...incident.timeline.map(entry => formatTimelineEntry(runner, entry)),
  ].join('\n');
}
