export { default } from '@/components/me/NotificationsScreen';
