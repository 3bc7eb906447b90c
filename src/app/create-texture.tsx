export { CreateTextureScreen as default } from '../features/textures/create-texture-screen';
