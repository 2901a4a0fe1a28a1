import { defineTranslations } from '../defineTranslations';

export const finance = defineTranslations({}, {});
