import type { Showable, Visual } from '@/domain/media/types';

export interface ViewerItem {
  media: Showable<Visual>;
  caption?: string;
  /** Who sent it. */
  title?: string;
  /** When. */
  subtitle?: string;
}

export type MediaRoutes = { MediaViewer: { items: ViewerItem[]; index: number } };
