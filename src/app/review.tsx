export { ReviewScreen as default } from '../features/lesson/review-screen';
