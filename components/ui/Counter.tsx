import { textLength } from '@/domain/text';
import { Text } from './Text';

const numbers = new Intl.NumberFormat();

export function Counter({ text, limit }: { text: string; limit: number }) {
  const length = textLength(text);
  return (
    <Text variant="micro" tone={length > limit ? 'danger' : 'muted'}>
      {`${numbers.format(length)} / ${numbers.format(limit)}`}
    </Text>
  );
}
