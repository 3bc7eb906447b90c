export { CatalogScreen as default } from '../../features/catalogs/catalog-screen';
