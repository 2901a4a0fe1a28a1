// `ops announcement`: publishes and lists announcements.

import {
  announcementCategorySchema,
  publishAnnouncementRequestSchema,
  type Announcement,
  type AnnouncementCategory,
} from '@vaivem/shared';
import { Option, type Command } from 'commander';
import { z } from 'zod';
import {
  listAnnouncements,
  publishAnnouncement,
} from '../../services/announcements/announcements';
import { getLineByCode } from '../../services/lines/lines';
import { parseInput } from '../../services/validation';
import type { CommandRunner } from '../commandRunner';
import { formatInstant } from '../formats';
import { formatExamples, formatTable } from '../terminal';

const limitSchema = z.coerce.number().int().min(1).max(1000);

interface PublishOptions {
  category: AnnouncementCategory;
  title: string;
  body: string;
  line?: string[];
  id?: string;
}

interface ListOptions {
  category?: AnnouncementCategory;
  line?: string;
  limit: string;
}

function createCategoryOption(description: string): Option {
  return new Option('--category <category>', description).choices(
    announcementCategorySchema.options
  );
}

function formatLines({ lineCodes }: Announcement): string {
  return lineCodes.join(', ') || 'all';
}

function addPublishCommand(group: Command, runner: CommandRunner): void {
  group
    .command('publish')
    .description('publish an announcement; it cannot be edited or withdrawn')
    .addOption(createCategoryOption('the category').makeOptionMandatory())
    .requiredOption('--title <text>', 'one line of up to 140 characters')
    .requiredOption('--body <text>', 'plain text of up to 5,000 characters')
    .option('--line <codes...>', 'the affected lines (default: all lines)')
    .option('--id <uuid>', 'makes a repeated command publish only once')
    .addHelpText(
      'after',
      formatExamples(
        'announcement publish --category delay --line 12 15 --title "Slow traffic" --body "Expect 10 minutes of delay."',
        'announcement publish --category holiday --title "No service on 1 May" --body "Buses are back on 2 May."'
      )
    )
    .action(async ({ line: lineCodes = [], ...options }: PublishOptions) => {
      const request = parseInput(
        publishAnnouncementRequestSchema.omit({ lineIds: true }),
        options,
        'options'
      );
      const announcement = await runner.runWrite(
        'announcement publish',
        { category: request.category, title: request.title },
        async context => {
          const lineIds: string[] = [];
          for (const code of lineCodes) {
            lineIds.push((await getLineByCode(context, code)).id);
          }
          return publishAnnouncement(context, { ...request, lineIds });
        }
      );
      runner.printResult(
        announcement,
        ({ id, title }) =>
          `Published "${title}" (lines: ${formatLines(announcement)}) as ${id}.`
      );
    });
}

function addListCommand(group: Command, runner: CommandRunner): void {
  group
    .command('list')
    .description('list the latest announcements; --json adds their text')
    .addOption(createCategoryOption('only this category'))
    .option('--line <code>', 'only those that apply to this line')
    .option('--limit <count>', 'how many to list', '20')
    .addHelpText('after', formatExamples('announcement list --line 12'))
    .action(async ({ category, line: lineCode, limit }: ListOptions) => {
      const pageSize = parseInput(limitSchema, limit, 'limit');
      const context = await runner.getContext();
      const line = lineCode ? await getLineByCode(context, lineCode) : null;
      const { items } = await listAnnouncements(
        context,
        { category, lineId: line?.id },
        pageSize
      );
      runner.printResult(items, announcements =>
        announcements.length === 0
          ? 'No announcements.'
          : formatTable(
              ['Published', 'Category', 'Lines', 'Title'],
              announcements.map(announcement => [
                formatInstant(context, announcement.publishedAt),
                announcement.category,
                formatLines(announcement),
                announcement.title,
              ])
            )
      );
    });
}

export function addAnnouncementCommands(
  program: Command,
  runner: CommandRunner
): void {
  const group = program
    .command('announcement')
    .description('publish and list announcements');
  addPublishCommand(group, runner);
  addListCommand(group, runner);
}
