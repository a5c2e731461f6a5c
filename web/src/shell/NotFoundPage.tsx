import { mdiSignDirection } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { UnavailablePage } from './UnavailablePage';

export function NotFoundPage() {
  const { t } = useTranslation();
  return (
    <UnavailablePage
      title={t('notFound.title')}
      icon={mdiSignDirection}
      message={t('notFound.message')}
    />
  );
}
