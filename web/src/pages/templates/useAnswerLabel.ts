import { useTranslation } from 'react-i18next';

/** Returns a function that gives the text of a yes/no answer or of a choice. */
export function useAnswerLabel() {
  const { t } = useTranslation('domain');
  return (value: boolean | string): string =>
    typeof value === 'string' ? value : t(value ? 'answer.yes' : 'answer.no');
}
