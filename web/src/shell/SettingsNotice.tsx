import { useTranslation } from 'react-i18next';

import { ErrorAlert } from '../components/ErrorAlert';
import { Notice } from './Notice';

/** Replaces the panel when it was built with missing or invalid settings. */
export function SettingsNotice({ problems }: { problems: readonly string[] }) {
  const { t } = useTranslation();
  return (
    <Notice title={t('invalidSettings.title')} message={t('invalidSettings.message')}>
      {problems.map((problem) => (
        <ErrorAlert key={problem} message={problem} />
      ))}
    </Notice>
  );
}
