import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '@/lib/format';

export function useFormat(): Formatters {
  const { t } = useTranslation();
  return createFormatters(t);
}
