// Announcements that the operator publishes.

import { z } from 'zod';
import {
  createSingleLineSchema,
  createTextSchema,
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

export const announcementSchema = z.object({
  id: idSchema,
  category: announcementCategorySchema,
  title: z.string(),
  body: z.string(),
  /** Empty when the announcement applies to all lines. */
  lineIds: z.array(idSchema),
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
