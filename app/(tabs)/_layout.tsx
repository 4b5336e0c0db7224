export { TabLayout as default } from '../../src/features/navigation/tab-layout';
