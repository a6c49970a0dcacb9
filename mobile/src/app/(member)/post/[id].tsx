export { default } from '@/components/square/PostScreen';
