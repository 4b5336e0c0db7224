export { SiteDetailScreen as default } from '@/features/site-detail/site-detail-screen';
