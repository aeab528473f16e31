import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { SectionTitle } from '@/components/ui';

interface Props {
  /** A section with nobody in it is left out. */
  sections: { title?: string; uids: readonly string[] }[];
  renderRow: (uid: string) => ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
}

export function PeopleList({ sections, renderRow, header, empty }: Props) {
  const items = sections.flatMap(({ title, uids }) => [
    ...(title && uids.length > 0 ? [{ kind: 'title', key: title }] : []),
    ...uids.map((uid) => ({ kind: 'person', key: uid })),
  ]);

  return (
    <FlashList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item: { kind, key } }) =>
        kind === 'title' ? <SectionTitle title={key} /> : renderRow(key)
      }
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise a newcomer at the top would arrive out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
