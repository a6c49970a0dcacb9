export { default } from '@/components/responsibility/ItemFormScreen';
