export { default } from '@/components/groups/NewGroupScreen';
