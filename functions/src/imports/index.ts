export { importOutlets } from './importOutlets';
export { importProducts } from './importProducts';
