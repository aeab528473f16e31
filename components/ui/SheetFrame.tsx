import { View } from 'react-native';
import { SheetPanel, type SheetProps } from './SheetPanel';

/** A sheet as a route of its own. Present it as a `transparentModal` that fades. */
export function SheetFrame(props: SheetProps) {
  return (
    <View role="dialog" aria-modal aria-label={props.title} className="flex-1">
      <SheetPanel open {...props} />
    </View>
  );
}
