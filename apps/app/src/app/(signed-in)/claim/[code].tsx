export { ClaimScreen as default } from '@/features/guests/claim-screen';
