export { RivalScreen as default } from '@/features/stats/lazy';
