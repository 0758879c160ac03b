export { SessionScreen as default } from '@/components/report/SessionScreen';
