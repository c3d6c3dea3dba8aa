export { ReadListScreen as default } from '../../features/reciter/read-list-screen';
