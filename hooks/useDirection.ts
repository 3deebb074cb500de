import { useTranslation } from 'react-i18next';

import type { Direction } from '@/lib/bidi';

export const useDirection = (): Direction => useTranslation().i18n.dir();
