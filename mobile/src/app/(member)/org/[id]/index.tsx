export { default } from '@/components/orgs/AccountScreen';
