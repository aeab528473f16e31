import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { MediaSourceActions } from '@/components/media/MediaSourceActions';
import { Icon, Sheet, SheetAction, Spinner, Touchable } from '@/components/ui';
import type { Local, Visual } from '@/domain/media/types';
import { useMediaPicker } from '@/hooks/media/useMediaPicker';

interface Props extends PropsWithChildren {
  hasPhoto: boolean;
  busy?: boolean;
  /** Nothing is passed when the photo is removed. */
  onChange: (photo?: Local<Visual>) => void;
}

/** Makes the avatar inside it a way to change the group's photo. */
export function GroupPhotoButton({ hasPhoto, busy, onChange, children }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const picker = useMediaPicker({ avatar: true, onPicked: ([photo]) => onChange(photo) });

  return (
    <>
      <Touchable
        aria-label={hasPhoto ? 'Change the group photo' : 'Add a group photo'}
        onPress={() => setIsOpen(true)}
      >
        {children}
        <View className="absolute -bottom-1 -right-1 size-8 items-center justify-center rounded-full border-2 border-page bg-primary">
          {busy || picker.isPreparing ? (
            <Spinner tone="onPrimary" />
          ) : (
            <Icon icon={Camera} tone="onPrimary" size={15} />
          )}
        </View>
      </Touchable>
      <Sheet visible={isOpen} title="Group photo" onClose={() => setIsOpen(false)}>
        <MediaSourceActions picker={picker} />
        {hasPhoto && (
          <SheetAction danger icon={Trash} label="Remove photo" onPress={() => onChange()} />
        )}
      </Sheet>
    </>
  );
}
