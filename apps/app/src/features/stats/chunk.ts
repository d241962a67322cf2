// One script for everything about past games. Whatever two scripts shared would join the first load.
export { HistoryScreen } from '@/features/history/history-screen';
export { RivalScreen } from '@/features/rivals/rival-screen';
export { TableRecords } from '@/features/rivals/table-records';
export { StatsScreen } from './stats-screen';
