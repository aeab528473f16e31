import './support/nativeModules';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Button } from '@/components/ui/Button';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { UiProvider } from '@/components/ui/UiProvider';
import { useConfirm } from '@/hooks/useOverlays';

function Asker({ onAnswer }) {
  const confirm = useConfirm();
  const ask = () => confirm({ title: 'Leave?', confirmLabel: 'Yes' }).then(onAnswer);
  return <Button label="Ask" onPress={ask} />;
}

test('an answer stands when another window opens while the dialog fades', async () => {
  const onAnswer = jest.fn();
  const app = (hasWindow) => (
    <UiProvider>
      <Asker onAnswer={onAnswer} />
      {hasWindow && <OverlayHost />}
    </UiProvider>
  );

  render(app(false));
  fireEvent.press(screen.getByText('Ask'));
  fireEvent.press(screen.getByText('Yes'));
  screen.rerender(app(true));

  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(true));
  expect(screen.queryByText('Leave?')).toBeNull();
});
