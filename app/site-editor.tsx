export { SiteEditorScreen as default } from '../src/features/site-editor/site-editor-screen';
