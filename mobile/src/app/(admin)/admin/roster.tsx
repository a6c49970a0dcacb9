export { default } from '@/components/roster/RosterImportScreen';
