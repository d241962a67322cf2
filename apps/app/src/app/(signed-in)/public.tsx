export { PublicLobbyScreen as default } from '@/features/public/lobby-screen';
