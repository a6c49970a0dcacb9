export { default } from '@/components/me/MeScreen';
