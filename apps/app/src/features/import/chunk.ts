// One script for importing and exporting. Were there two, the libraries that they share would
// join the app's first load.
export { exportGame, exportPages } from '@/features/export/export-csv';
export { ImportScreen } from './import-screen';
