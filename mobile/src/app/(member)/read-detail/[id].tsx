export { default } from '@/components/receipts/ReadDetailScreen';
