import type { ComponentType } from 'react';
import { createBrowserRouter, type RouteObject } from 'react-router';

import { AdminRoute } from './shell/AdminRoute';
import { CrashNotice } from './shell/CrashNotice';
import { NotFoundPage } from './shell/NotFoundPage';
import { PageSkeleton } from './shell/PageSkeleton';
import { Shell } from './shell/Shell';

function createLazyRoute<Name extends string>(
  path: string,
  exportName: Name,
  importPage: () => Promise<Record<NoInfer<Name>, ComponentType>>,
): RouteObject {
  return { path, lazy: async () => ({ Component: (await importPage())[exportName] }) };
}

const managerRoutes = [
  createLazyRoute('/', 'DashboardPage', () => import('./pages/dashboard/DashboardPage')),
  createLazyRoute('tasks', 'TasksPage', () => import('./pages/tasks/TasksPage')),
  createLazyRoute('visits', 'VisitsPage', () => import('./pages/visits/VisitsPage')),
  createLazyRoute('outlets', 'OutletsPage', () => import('./pages/outlets/OutletsPage')),
  createLazyRoute('catalogue', 'CataloguePage', () => import('./pages/catalogue/CataloguePage')),
  createLazyRoute('templates', 'TemplatesPage', () => import('./pages/templates/TemplatesPage')),
  createLazyRoute(
    'templates/:templateId',
    'TemplateEditorPage',
    () => import('./pages/templates/TemplateEditorPage'),
  ),
  createLazyRoute('reports', 'ReportsPage', () => import('./pages/reports/ReportsPage')),
  createLazyRoute('users', 'UsersPage', () => import('./pages/users/UsersPage')),
];

const adminRoutes = [
  createLazyRoute(
    'integration',
    'IntegrationPage',
    () => import('./pages/integration/IntegrationPage'),
  ),
  createLazyRoute('settings', 'SettingsPage', () => import('./pages/settings/SettingsPage')),
];

export const router = createBrowserRouter([
  {
    Component: Shell,
    ErrorBoundary: CrashNotice,
    children: [
      {
        ErrorBoundary: CrashNotice,
        HydrateFallback: PageSkeleton,
        children: [
          ...managerRoutes,
          { Component: AdminRoute, children: adminRoutes },
          { path: '*', Component: NotFoundPage },
        ],
      },
    ],
  },
]);
