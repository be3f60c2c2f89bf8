export { Avatar } from './components/Avatar';
