export { LearnScreen as default } from '../../features/lesson/learn/learn-screen';
