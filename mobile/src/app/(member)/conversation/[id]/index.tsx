export { default } from '@/components/conversation/ConversationScreen';
