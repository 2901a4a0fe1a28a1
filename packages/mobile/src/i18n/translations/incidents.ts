import { defineTranslations } from '../defineTranslations';

export const incidents = defineTranslations({}, {});
