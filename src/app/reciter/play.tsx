export { ReciterPlayScreen as default } from '../../features/reciter/reciter-play-screen';
