// This twin keeps the phone's notification code out of the web app.
export const PhoneAlerts = (): null => null;
export const PhonePermissions = (): null => null;
