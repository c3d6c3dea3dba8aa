export { MonkFlipSetupScreen as default } from '../../features/monk-flip/setup/setup-screen';
