export { UnlockScreen as default } from '../features/unlock/unlock-screen';
