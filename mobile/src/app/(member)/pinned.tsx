export { default } from '@/components/inbox/PinnedScreen';
