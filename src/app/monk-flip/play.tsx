export { MonkFlipGameScreen as default } from '../../features/monk-flip/game-screen';
