export { SiteDetailScreen as default } from '../../src/features/site-detail/site-detail-screen';
