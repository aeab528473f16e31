import { useRef, useState } from 'react';
import { discardQuestion } from '../useDiscardGuard';
import { useConfirm } from '../useOverlays';
import type { Local, Visual } from '@/domain/media/types';
import { isBlank } from '@/domain/text';
import { useSession } from '../useSession';

type Item = Local<Visual>;

export interface PreviewOptions {
  items: Item[];
  captionLimit: number;
  onSend: (items: Item[], caption: string) => void;
  /** The files have been discarded. */
  onClose: () => void;
}

export function usePreview({ items: picked, onSend, onClose }: PreviewOptions) {
  const { adapters, reportError } = useSession();
  const confirm = useConfirm();
  const [caption, setCaption] = useState('');
  const [removed, setRemoved] = useState<Item[]>([]);
  const [position, setPosition] = useState(0);
  const lastSent = useRef<Item>(undefined);
  const items = picked.filter((item) => !removed.includes(item));

  const discard = ({ uri }: Item) => void adapters.files.discard(uri).catch(reportError);

  function reset() {
    setCaption('');
    setRemoved([]);
    setPosition(0);
  }

  async function close() {
    const question = discardQuestion('Discard this message?');
    if (!isBlank(caption) && !(await confirm(question))) return;
    items.forEach(discard);
    reset();
    onClose();
  }

  return {
    items,
    shown: items[position] ?? items.at(-1),
    show: (item: Item) => setPosition(items.indexOf(item)),
    caption,
    setCaption,
    close: () => void close(),
    remove(item: Item) {
      discard(item);
      setRemoved([...removed, item]);
    },
    send() {
      // A second tap can come before the preview has closed.
      if (lastSent.current === picked[0]) return;
      lastSent.current = picked[0];
      reset();
      onSend(items, isBlank(caption) ? '' : caption.trim());
    },
  };
}
