import '@mantine/charts/styles.layer.css';
import '@mantine/dates/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import 'dayjs/locale/ru';

import { MantineThemeProvider } from '@mantine/core';
import { DatesProvider } from '@mantine/dates';
import { Notifications, notifications } from '@mantine/notifications';
import { useLayoutEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { RouterProvider } from 'react-router/dom';

import { QueryProvider } from '../components/QueryProvider';
import { DirectoryProvider } from '../directories/DirectoryProvider';
import { useSession } from '../hooks/useSession';
import { router } from '../routes';
import { createLabelTheme } from '../theme/createLabelTheme';

export function Panel() {
  const { t } = useTranslation();
  const { user } = useSession();
  const labelTheme = useMemo(() => createLabelTheme(t), [t]);
  // The notification store is global, and may still hold messages for the previous user.
  useLayoutEffect(() => notifications.clean(), []);

  return (
    <QueryProvider>
      <MantineThemeProvider theme={labelTheme}>
        <DatesProvider settings={{ locale: user.locale, weekendDays: [] }}>
          <Notifications position="bottom-right" limit={3} />
          <DirectoryProvider>
            <RouterProvider router={router} />
          </DirectoryProvider>
        </DatesProvider>
      </MantineThemeProvider>
    </QueryProvider>
  );
}
