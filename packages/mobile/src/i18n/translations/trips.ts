import { defineTranslations } from '../defineTranslations';

export const trips = defineTranslations({}, {});
