export { redirectSystemPath } from '@/features/servers/links';
