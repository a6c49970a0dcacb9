export { default } from '@/components/square/admin/ModerationScreen';
