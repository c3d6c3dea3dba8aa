export { ReciterSetupScreen as default } from '../../features/reciter/reciter-setup-screen';
