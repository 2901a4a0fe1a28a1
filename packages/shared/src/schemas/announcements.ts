// Announcements that the operator publishes, and what a passenger has read.

import { z } from 'zod';
import type { Preferences } from './account';
import {
  createSingleLineSchema,
  createTextSchema,
  cursorSchema,
  idSchema,
  instantSchema,
} from './common';

export const announcementCategorySchema = z.enum([
  'delay',
  'route_change',
  'holiday',
  'general',
]);
export type AnnouncementCategory = z.infer<typeof announcementCategorySchema>;

/** The preference that switches each category's push on. */
export const PUSH_PREFERENCE_BY_CATEGORY = {
  delay: 'pushDelay',
  route_change: 'pushRouteChange',
  holiday: 'pushHoliday',
  general: 'pushGeneral',
} as const satisfies Record<AnnouncementCategory, keyof Preferences>;

export const announcementSchema = z.object({
  id: idSchema,
  /** Counts 1, 2, 3… in the order of publication, without gaps. */
  sequence: z.int32().positive(),
  category: announcementCategorySchema,
  title: z.string(),
  body: z.string(),
  /** Empty when the announcement applies to all lines. */
  lineIds: z.array(idSchema),
  /** The codes of `lineIds`, in the same order. */
  lineCodes: z.array(z.string()),
  publishedAt: instantSchema,
});
export type Announcement = z.infer<typeof announcementSchema>;

export const announcementContentSchema = z.object({
  title: createSingleLineSchema({ max: 140 }),
  body: createTextSchema({ max: 5000 }),
});

export const publishAnnouncementRequestSchema =
  announcementContentSchema.extend({
    id: idSchema.optional(),
    category: announcementCategorySchema,
    lineIds: z.array(idSchema).max(1000),
  });
export type PublishAnnouncementRequest = z.infer<
  typeof publishAnnouncementRequestSchema
>;

export const announcementQuerySchema = z.object({
  category: announcementCategorySchema.optional(),
  /** Keeps the announcements that name this line or apply to all lines. */
  lineId: idSchema.optional(),
  cursor: cursorSchema,
});
export type AnnouncementQuery = z.infer<typeof announcementQuerySchema>;

export const announcementPageSchema = z.object({
  items: z.array(announcementSchema),
  nextCursor: cursorSchema,
});
export type AnnouncementPage = z.infer<typeof announcementPageSchema>;

export const passengerAnnouncementSchema = announcementSchema.extend({
  isRead: z.boolean(),
});

export const passengerAnnouncementPageSchema = announcementPageSchema.extend({
  items: z.array(passengerAnnouncementSchema),
  /** Of the whole history, whatever the filters are. */
  unreadCount: z.int32(),
});

export const announcementReadSchema = z.object({
  userId: idSchema,
  announcementId: idSchema,
  readAt: instantSchema,
});
export type AnnouncementRead = z.infer<typeof announcementReadSchema>;

/**
 * Gives the unread count without the announcements themselves. Nothing becomes
 * unread again, so two states can be merged in any order.
 */
export const announcementReadStateSchema = z.object({
  /** The newest announcement's sequence, or 0 when there is none. */
  latestSequence: z.int32().nonnegative(),
  /** Every announcement up to this sequence counts as read. */
  readThroughSequence: z.int32().nonnegative(),
  /** The later announcements that were read one by one. */
  readSequences: z.array(z.int32().positive()),
});
export type AnnouncementReadState = z.infer<typeof announcementReadStateSchema>;

export const markAllReadRequestSchema = announcementReadStateSchema.pick({
  readThroughSequence: true,
});
