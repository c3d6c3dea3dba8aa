export { GameScreen as default } from '../../features/monk-flip/game-screen';
