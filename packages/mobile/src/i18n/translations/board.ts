import { defineTranslations } from '../defineTranslations';

export const board = defineTranslations({}, {});
