export { default } from '@/components/me/PasswordScreen';
