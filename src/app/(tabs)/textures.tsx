export { TexturesScreen as default } from '../../features/textures/textures-screen';
