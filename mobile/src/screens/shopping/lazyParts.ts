import { lazyPart } from '../../components/lazyPart';

export const LazyFavouritesSheet = lazyPart(async () => (await import('./FavouritesSheet')).FavouritesSheet);
