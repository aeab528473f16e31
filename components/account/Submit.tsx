import type { ComponentProps } from 'react';
import { Button, InlineError } from '../ui';

/** A form's main button, under whatever went wrong that no single field is to blame for. */
export function Submit({ error, ...button }: ComponentProps<typeof Button> & { error?: string }) {
  return (
    <>
      <InlineError message={error} className="px-1" />
      <Button {...button} />
    </>
  );
}
