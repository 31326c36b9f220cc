import type { Section } from '../../navigation/section';
import { BinPage, NewBinPage } from './BinEditor';
import { BinListPage } from './BinListPage';
import { BinsPage } from './BinsPage';
import { useBinSummary } from './useBinOutlook';

declare module '../../navigation/section' {
  interface RouteParams {
    Bins: undefined;
    BinList: undefined;
    NewBin: undefined;
    Bin: { id: string };
  }
}

export const binsSection: Section = {
  module: 'bins',
  title: 'Bins',
  icon: 'trash',
  pages: [
    { name: 'Bins', path: 'bins', page: () => BinsPage },
    { name: 'BinList', path: 'bins/all', page: () => BinListPage },
    { name: 'NewBin', path: 'bins/new', page: () => NewBinPage, coversTabs: true },
    { name: 'Bin', path: 'bins/:id', page: () => BinPage, coversTabs: true },
  ],
  useSummary: useBinSummary,
};
