export { KarutaResultsScreen as default } from '../../features/karuta/results/results-screen';
