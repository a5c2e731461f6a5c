import { sharedResources } from '@shelfroute/core/locales/index';

import enCatalogue from './en/catalogue.json';
import enCommon from './en/common.json';
import enDashboard from './en/dashboard.json';
import enDirectories from './en/directories.json';
import enImports from './en/imports.json';
import enIntegration from './en/integration.json';
import enOutlets from './en/outlets.json';
import enPlans from './en/plans.json';
import enReports from './en/reports.json';
import enSettings from './en/settings.json';
import enSignIn from './en/signIn.json';
import enTasks from './en/tasks.json';
import enTemplates from './en/templates.json';
import enUsers from './en/users.json';
import enValidation from './en/validation.json';
import enVisits from './en/visits.json';
import ruCatalogue from './ru/catalogue.json';
import ruCommon from './ru/common.json';
import ruDashboard from './ru/dashboard.json';
import ruDirectories from './ru/directories.json';
import ruImports from './ru/imports.json';
import ruIntegration from './ru/integration.json';
import ruOutlets from './ru/outlets.json';
import ruPlans from './ru/plans.json';
import ruReports from './ru/reports.json';
import ruSettings from './ru/settings.json';
import ruSignIn from './ru/signIn.json';
import ruTasks from './ru/tasks.json';
import ruTemplates from './ru/templates.json';
import ruUsers from './ru/users.json';
import ruValidation from './ru/validation.json';
import ruVisits from './ru/visits.json';

export const resources = {
  en: {
    ...sharedResources.en,
    catalogue: enCatalogue,
    common: enCommon,
    dashboard: enDashboard,
    directories: enDirectories,
    imports: enImports,
    integration: enIntegration,
    outlets: enOutlets,
    plans: enPlans,
    reports: enReports,
    settings: enSettings,
    signIn: enSignIn,
    tasks: enTasks,
    templates: enTemplates,
    users: enUsers,
    validation: enValidation,
    visits: enVisits,
  },
  ru: {
    ...sharedResources.ru,
    catalogue: ruCatalogue,
    common: ruCommon,
    dashboard: ruDashboard,
    directories: ruDirectories,
    imports: ruImports,
    integration: ruIntegration,
    outlets: ruOutlets,
    plans: ruPlans,
    reports: ruReports,
    settings: ruSettings,
    signIn: ruSignIn,
    tasks: ruTasks,
    templates: ruTemplates,
    users: ruUsers,
    validation: ruValidation,
    visits: ruVisits,
  },
};
