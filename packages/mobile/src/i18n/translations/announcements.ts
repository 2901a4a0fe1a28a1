import { defineTranslations } from '../defineTranslations';

export const announcements = defineTranslations({}, {});
