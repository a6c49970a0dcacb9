export { default } from '@/components/square/compose/ComposeScreen';
