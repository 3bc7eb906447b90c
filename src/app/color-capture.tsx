export { ColorCaptureScreen as default } from '../features/color-capture/color-capture-screen';
