import { Scroller } from '@/components/Scroller';

export function Bookshelf() {
  return <Scroller />;
}
