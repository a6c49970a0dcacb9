export { default } from '@/components/groups/JoinScreen';
