export { default } from '@/components/responsibility/ResponsibilityScreen';
