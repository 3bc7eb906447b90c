export { CatalogsScreen as default } from '../features/catalogs/catalogs-screen';
