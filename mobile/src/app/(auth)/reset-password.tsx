export { default } from '@/components/account/ResetPasswordScreen';
