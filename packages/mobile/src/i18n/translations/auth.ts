import { defineTranslations } from '../defineTranslations';

export const auth = defineTranslations({}, {});
