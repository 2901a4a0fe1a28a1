import { defineTranslations } from '../defineTranslations';

export const lines = defineTranslations({}, {});
