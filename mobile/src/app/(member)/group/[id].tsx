export { default } from '@/components/groups/GroupScreen';
