export { CardSetEditorScreen as default } from '../../features/card-sets/card-set-editor-screen';
