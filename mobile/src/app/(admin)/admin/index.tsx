export { default } from '@/components/me/AdminMenuScreen';
