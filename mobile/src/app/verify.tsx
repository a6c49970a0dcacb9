export { default } from '@/components/account/VerifyScreen';
