export { PoemDetailScreen as default } from '../../features/library/poem-detail-screen';
