export { default } from '@/components/conversation/TrackedScreen';
