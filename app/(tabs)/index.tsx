export { NearbyScreen as default } from '../../src/features/nearby/nearby-screen';
