import Trash from 'lucide-react-native/icons/trash';
import { IconButton, ModalWindow, OverlayHost, ScreenHeader } from '@/components/ui';
import { usePreview, type PreviewOptions } from '@/hooks/media/usePreview';
import { MediaImage } from './MediaImage';
import { CaptionBar } from './preview/CaptionBar';
import { Filmstrip } from './preview/Filmstrip';
import { Stage } from './Stage';
import { VideoPlayer } from './VideoPlayer';

/** Shows what was picked, for a last look and a caption. With no items it is hidden. */
export function MediaPreview(options: PreviewOptions) {
  const preview = usePreview(options);
  const { items, shown } = preview;
  const isSeveral = items.length > 1;

  return (
    <ModalWindow label="Preview" visible={shown !== undefined} onClose={preview.close}>
      {shown && (
        <Stage avoidKeyboard>
          <ScreenHeader
            close
            title={isSeveral ? `${items.indexOf(shown) + 1} of ${items.length}` : 'Preview'}
            actions={
              isSeveral && (
                <IconButton
                  icon={Trash}
                  label="Remove"
                  tone="ink"
                  onPress={() => preview.remove(shown)}
                />
              )
            }
            className="border-b-0"
            onBack={preview.close}
          />
          {shown.kind === 'photo' ? (
            <MediaImage media={shown} />
          ) : (
            <VideoPlayer media={shown} paused />
          )}
          {isSeveral && <Filmstrip items={items} shown={shown} onShow={preview.show} />}
          <CaptionBar
            caption={preview.caption}
            limit={options.captionLimit}
            onChange={preview.setCaption}
            onSend={preview.send}
          />
        </Stage>
      )}
      <OverlayHost />
    </ModalWindow>
  );
}
