export { NewPostScreen as default } from '@/features/posts/screens/NewPostScreen';
