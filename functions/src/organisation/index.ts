export { onOrganisationUpdated } from './onOrganisationUpdated';
export { updateOrganisation } from './updateOrganisation';
