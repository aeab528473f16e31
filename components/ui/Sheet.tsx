import { createContext, use, useEffect, useRef, useState } from 'react';
import { ModalWindow } from './ModalWindow';
import { SheetPanel, type SheetProps } from './SheetPanel';

/** Closes the surrounding Sheet, and runs a step once it has gone. Outside one, just runs it. */
const AfterSheetContext = createContext((step: () => void) => step());

export const useAfterSheet = () => use(AfterSheetContext);

export function Sheet(props: SheetProps & { visible: boolean }) {
  const { visible, title, onClose } = props;
  const nextStep = useRef<() => void>(null);

  // What was last on show stays while the sheet slides away, though its owner has moved on.
  const [shown, setShown] = useState<SheetProps>();
  if (visible && shown !== props) setShown(props);

  // An owner that unmounts the sheet on closing still gets the step that was chosen.
  useEffect(() => () => nextStep.current?.(), []);

  function closeThen(step: () => void) {
    nextStep.current = step;
    onClose();
  }

  function finishClosing() {
    const step = nextStep.current;
    nextStep.current = null;
    step?.();
  }

  return (
    <ModalWindow
      label={title}
      visible={shown !== undefined}
      onClose={onClose}
      onClosed={finishClosing}
    >
      <AfterSheetContext value={closeThen}>
        {shown && <SheetPanel {...shown} open={visible} onLowered={() => setShown(undefined)} />}
      </AfterSheetContext>
    </ModalWindow>
  );
}
