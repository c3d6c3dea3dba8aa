export { KarutaSetupScreen as default } from '../../features/karuta/setup/setup-screen';
