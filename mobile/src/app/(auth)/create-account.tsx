export { default } from '@/components/account/CreateAccountScreen';
