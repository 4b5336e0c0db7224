export { TransmitterDetailScreen as default } from '../../src/features/site-detail/transmitter-detail-screen';
