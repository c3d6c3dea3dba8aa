export { KarutaHubScreen as default } from '../../features/karuta/hub/hub-screen';
