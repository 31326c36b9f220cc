import { lazyPart } from '../../components/lazyPart';

export const LazyThread = lazyPart(async () => (await import('../flashLists')).Thread);
