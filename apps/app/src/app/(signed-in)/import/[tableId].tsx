export { LazyImportScreen as default } from '@/features/import/lazy-screen';
