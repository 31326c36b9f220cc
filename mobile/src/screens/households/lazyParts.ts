import { lazyPart } from '../../components/lazyPart';

export const LazyZoneList = lazyPart(async () => (await import('./ZoneList')).ZoneList);
