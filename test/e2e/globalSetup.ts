export { startPreviewServer as default } from '../../dev/previewServer';
