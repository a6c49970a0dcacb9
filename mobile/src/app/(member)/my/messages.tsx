export { default } from '@/components/me/MyMessagesScreen';
