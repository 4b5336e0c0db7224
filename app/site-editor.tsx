export { SiteEditorScreen as default } from '@/features/site-editor/site-editor-screen';
