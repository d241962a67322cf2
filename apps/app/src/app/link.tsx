export { DeviceLinkScreen as default } from '@/features/sign-in/device-link-screen';
