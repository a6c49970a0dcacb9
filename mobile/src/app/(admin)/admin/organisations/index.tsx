export { default } from '@/components/orgs/admin/OrganisationsScreen';
