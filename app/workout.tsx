export { RouteCrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';
export { WorkoutScreen as default } from '@/components/workout/WorkoutScreen';
