export { default } from '@/components/square/SquareScreen';
