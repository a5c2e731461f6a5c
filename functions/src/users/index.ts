export { inviteUser } from './inviteUser';
export { reportDeviceStatus } from './reportDeviceStatus';
export { resendInvitation } from './resendInvitation';
export { updateUser } from './updateUser';
