export { ItemList } from './components/ItemList';
export { TokenPosts } from './components/TokenPosts';
export { useAuthorItems } from './hooks/items';
export { PostText } from './components/PostText';
