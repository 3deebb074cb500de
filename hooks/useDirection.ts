import { useTranslation } from 'react-i18next';

export const useDirection = (): 'ltr' | 'rtl' => useTranslation().i18n.dir();
