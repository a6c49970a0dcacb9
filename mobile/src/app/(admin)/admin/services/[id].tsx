export { default } from '@/components/services/admin/ServiceFormScreen';
