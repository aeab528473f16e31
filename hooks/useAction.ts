import { useMutation } from '@tanstack/react-query';
import { describeError } from '@/domain/refusal';
import { useToast } from './useOverlays';

/** A request whose button shows that it is under way, and whose failure is toasted. */
export function useAction<Input = void>(request: (input: Input) => Promise<unknown>) {
  const toast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: request,
    onError: (error) => toast(describeError(error), 'error'),
  });
  return { run: mutate, isPending };
}
