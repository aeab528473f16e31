import { useState } from 'react';
import { ConnectionPicker } from '@/components/people/ConnectionPicker';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { PersonRow } from '@/components/people/PersonRow';
import { Banner, Card, LinkRow, Sheet } from '@/components/ui';
import { FUTURE_ME, useRecipientName } from '@/hooks/futurelock/useCorrespondent';
import { useSession } from '@/hooks/useSession';

interface Props {
  recipientId: string;
  /** The member from whose chat the composer was opened. */
  suggestedId?: string;
  onChange: (uid: string) => void;
}

export function RecipientField({ recipientId, suggestedId = recipientId, onChange }: Props) {
  const { uid } = useSession();
  const [isChoosing, setIsChoosing] = useState(false);
  const [hasChosen, setHasChosen] = useState(false);
  const name = useRecipientName(recipientId);
  const suggestedName = useRecipientName(suggestedId);

  function choose(chosenId: string) {
    setIsChoosing(false);
    setHasChosen(true);
    onChange(chosenId);
  }

  return (
    <>
      {suggestedId !== recipientId && !hasChosen && (
        <Banner
          message={`You began this draft for ${name}.`}
          action={{ label: `Address it to ${suggestedName}`, onPress: () => choose(suggestedId) }}
        />
      )}
      <Card className="rounded-control p-0">
        <LinkRow
          label={`To ${name}`}
          leading={<PersonAvatar uid={recipientId} size={40} />}
          onPress={() => setIsChoosing(true)}
        />
      </Card>
      <Sheet fill visible={isChoosing} title="Who is it for?" onClose={() => setIsChoosing(false)}>
        <ConnectionPicker
          onPick={choose}
          header={
            <PersonRow
              uid={uid}
              title={FUTURE_ME}
              subtitle="A note to yourself"
              onPress={() => choose(uid)}
            />
          }
        />
      </Sheet>
    </>
  );
}
