export { default } from '@/components/orgs/manage/ManageScreen';
