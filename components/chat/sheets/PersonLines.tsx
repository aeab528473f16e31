import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui';

const AT_FIRST = 12;
const AT_A_TIME = 50;

/** A long list starts short, so that a full group opens at once and the list below is in reach. */
export function PersonLines({ label, children }: { label?: string; children: ReactElement[] }) {
  const [shown, setShown] = useState(AT_FIRST);
  const more = Math.min(children.length - shown, AT_A_TIME);

  return (
    <>
      <View role="list" aria-label={label}>
        {children.slice(0, shown)}
      </View>
      {more > 0 && (
        <Button
          label={`Show ${more} more`}
          variant="plain"
          size="small"
          className="self-center"
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </>
  );
}
