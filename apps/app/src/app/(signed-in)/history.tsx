export { HistoryScreen as default } from '@/features/stats/lazy';
