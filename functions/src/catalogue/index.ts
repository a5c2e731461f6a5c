export { refreshCatalogue } from './refreshCatalogue';
