export { default } from '@/components/orgs/admin/CharterScreen';
