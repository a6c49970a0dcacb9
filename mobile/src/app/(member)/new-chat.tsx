export { default } from '@/components/people/NewChatScreen';
