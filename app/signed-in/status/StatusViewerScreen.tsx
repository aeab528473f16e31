import { compact } from 'es-toolkit/array/compact';
import { useDeferredValue, useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { Stage } from '@/components/media/Stage';
import { OwnerBar } from '@/components/status/viewer/OwnerBar';
import { ProgressBars } from '@/components/status/viewer/ProgressBars';
import { PullToClose } from '@/components/status/viewer/PullToClose';
import { ReplyBar } from '@/components/status/viewer/ReplyBar';
import { Slide } from '@/components/status/viewer/Slide';
import { TapSurface } from '@/components/status/viewer/TapSurface';
import { ViewerFooter } from '@/components/status/viewer/ViewerFooter';
import { ViewerHeader } from '@/components/status/viewer/ViewerHeader';
import { useHasScreenReader } from '@/hooks/status/useHasScreenReader';
import { usePauses } from '@/hooks/status/usePauses';
import { usePlaylist } from '@/hooks/status/usePlaylist';
import { useStatusReply } from '@/hooks/status/useStatusReply';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/types/routes';

export function StatusViewerScreen({ navigation, route }: ScreenProps<'StatusViewer'>) {
  const { uid } = useSession();
  const close = () => navigation.goBack();
  const { place, next, story, rewinds, goOn, goBack } = usePlaylist(route.params.ownerId, close);
  const { isInView, isPaused, isStopped, setIsStopped, setIsHeld, setIsInFooter } = usePauses();
  const reply = useStatusReply(place?.ownerId);
  const hasScreenReader = useHasScreenReader();
  const progress = useSharedValue(0);
  // The unseen slide waits until the one that was asked for is drawn.
  const isNextDue = useDeferredValue(next?.id) === next?.id;

  useEffect(() => {
    if (!place && isInView) navigation.goBack();
  }, [place, isInView, navigation]);

  if (!place || !story) return <Stage />;
  return (
    <Stage edges={[]} className="overflow-hidden">
      <PullToClose onHold={setIsHeld} onClose={close}>
        <TapSurface onBack={goBack} onNext={goOn} onHold={setIsHeld}>
          {compact([place, isNextDue && next]).map((each) => (
            <Slide
              key={`${each.id} ${rewinds}`}
              place={each}
              isCurrent={each === place}
              isInView={isInView}
              isPaused={isPaused || reply.hasDraft}
              progress={progress}
              onEnd={hasScreenReader ? undefined : goOn}
            />
          ))}
        </TapSurface>
        <ViewerHeader place={place} isStopped={isStopped} onStop={setIsStopped}>
          <ProgressBars entries={story.entries} currentId={place.id} progress={progress} />
        </ViewerHeader>
      </PullToClose>
      <ViewerFooter id={place.id} onHold={setIsHeld}>
        {place.ownerId === uid ? (
          <OwnerBar id={place.id} onEngage={setIsInFooter} />
        ) : (
          <ReplyBar id={place.id} reply={reply} onEngage={setIsInFooter} />
        )}
      </ViewerFooter>
    </Stage>
  );
}
