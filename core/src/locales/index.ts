import enDomain from './en/domain.json';
import enErrors from './en/errors.json';
import ruDomain from './ru/domain.json';
import ruErrors from './ru/errors.json';

/** The i18next namespaces that the phone app and the panel share. */
export const sharedResources = {
  en: { domain: enDomain, errors: enErrors },
  ru: { domain: ruDomain, errors: ruErrors },
};
