export { AppleReturnScreen as default } from '@/features/sign-in/apple-return-screen';
