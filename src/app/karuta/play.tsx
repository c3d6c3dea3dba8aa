export { KarutaPlayScreen as default } from '../../features/karuta/play/play-screen';
