// The route guard leads everyone away from here, to Welcome, onboarding or the feed.
export { Page as default } from '@/components';
