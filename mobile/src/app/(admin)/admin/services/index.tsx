export { default } from '@/components/services/admin/CatalogueScreen';
