export { PracticeScreen as default } from '../../features/lesson/practice-screen';
