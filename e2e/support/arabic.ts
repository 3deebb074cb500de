import { createI18n } from '@/lib/i18n';

export const { t } = createI18n('ar');
