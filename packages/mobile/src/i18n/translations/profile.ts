import { defineTranslations } from '../defineTranslations';

export const profile = defineTranslations({}, {});
