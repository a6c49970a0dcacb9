export { default } from '@/components/resources/ManageResourcesScreen';
