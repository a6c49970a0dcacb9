export { default } from '@/components/me/UnsentScreen';
