import type { ReactElement } from 'react';
import { SectionTitle } from '@/components/ui';
import { PersonLines } from './PersonLines';

/** A titled and counted list of PersonLines. An empty one is not drawn. */
export function PeopleSection({ title, children }: { title: string; children: ReactElement[] }) {
  if (children.length === 0) return null;
  return (
    <>
      <SectionTitle title={`${title} · ${children.length}`} className="px-0 pb-1" />
      <PersonLines label={title}>{children}</PersonLines>
    </>
  );
}
