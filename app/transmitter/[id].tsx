export { TransmitterDetailScreen as default } from '@/features/site-detail/transmitter-detail-screen';
