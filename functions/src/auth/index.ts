export { requestCode } from './requestCode';
export { verifyCode } from './verifyCode';
