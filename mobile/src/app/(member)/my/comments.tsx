export { default } from '@/components/square/MyCommentsScreen';
