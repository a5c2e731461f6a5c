import { useForm } from '@mantine/form';
import { mapValues } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import type { FieldErrors } from './workValues';

/** Returns a Mantine form that shows the messages for the keys from `getErrors`. */
export function useValidatedForm<Values extends object>(
  initialValues: Values,
  getErrors: (values: Values) => FieldErrors,
) {
  const { t } = useTranslation('tasks');
  return useForm<Values>({
    initialValues,
    validate: (values) => mapValues(getErrors(values), (key) => (key ? t(`error.${key}`) : null)),
  });
}
