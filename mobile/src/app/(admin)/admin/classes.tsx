export { default } from '@/components/groups/ClassesScreen';
