import { Linking, StyleSheet } from 'react-native';
import { Text, type Tone } from '@/components/ui';
import { useAttempt } from '@/hooks/useAttempt';
import { directionOf } from '@/utils/direction';
import { splitLinks } from './textShape';

interface Props {
  text: string;
  tone: Tone;
  onLongPress: () => void;
}

function Link({ text, href, tone, onLongPress }: Props & { href: string }) {
  const attempt = useAttempt();
  return (
    <Text
      role="link"
      tone={tone === 'ink' ? 'accent' : tone}
      className="underline"
      onPress={() => attempt(Linking.openURL(href))}
      onLongPress={onLongPress}
    >
      {text}
    </Text>
  );
}

export function MessageText({ text, tone, onLongPress }: Props) {
  return (
    <Text tone={tone} className="px-3 py-1.5" style={directions[directionOf(text)]}>
      {splitLinks(text).map(({ text: part, href }, index) =>
        href ? (
          <Link key={index} text={part} href={href} tone={tone} onLongPress={onLongPress} />
        ) : (
          part
        ),
      )}
    </Text>
  );
}

// Left to itself, iOS aligns text by the app's language and not by the text's own.
const directions = StyleSheet.create({
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
});
