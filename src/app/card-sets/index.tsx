export { CardSetPickerScreen as default } from '../../features/card-sets/card-set-picker-screen';
