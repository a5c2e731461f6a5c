export { saveProduct } from './saveProduct';
