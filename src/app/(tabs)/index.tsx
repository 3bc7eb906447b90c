export { DesignsScreen as default } from '../../features/designs/designs-screen';
