export { default } from '@/components/square/MyPostsScreen';
