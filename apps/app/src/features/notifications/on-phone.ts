export { PhoneAlerts } from './phone-alerts';
export { PhonePermissions } from './phone-permissions';
