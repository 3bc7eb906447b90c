export { PainterSheetScreen as default } from '../features/export/painter-sheet/painter-sheet-screen';
