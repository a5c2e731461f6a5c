import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

/** Returns a function that checks a request against `schema` and gives translated errors by field. */
export function useSchemaValidator(schema: z.ZodType) {
  const { t } = useTranslation('validation');

  function getMessage(issue: z.core.$ZodIssue): string {
    if (issue.code === 'too_small')
      return issue.origin === 'number' ? t('tooSmall', { min: issue.minimum }) : t('required');
    if (issue.code === 'too_big') {
      if (issue.origin === 'string') return t('tooLong', { max: issue.maximum });
      return t(issue.origin === 'array' ? 'tooMany' : 'tooBig', { max: issue.maximum });
    }
    if (issue.code === 'invalid_format' && issue.format === 'email') return t('email');
    return issue.code === 'invalid_type' && issue.expected === 'number'
      ? t('number')
      : t('invalid');
  }

  return (request: unknown): Record<string, string> => {
    const issues = schema.safeParse(request).error?.issues ?? [];
    return Object.fromEntries(issues.map((issue) => [String(issue.path[0]), getMessage(issue)]));
  };
}
