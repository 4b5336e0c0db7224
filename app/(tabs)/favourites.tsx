export { FavouritesScreen as default } from '../../src/features/favourites/favourites-screen';
