export { default } from '@/components/groups/ScanScreen';
