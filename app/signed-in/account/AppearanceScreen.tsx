import { useDispatch } from 'react-redux';
import { appearances } from '@/components/account/appearances';
import { ChoiceRow, FormScreen, RowGroup, ScreenHeader } from '@/components/ui';
import { appearanceChosen, selectAppearance } from '@/features/preferences/slice';
import { useLiveState } from '@/hooks/useLiveState';

export function AppearanceScreen() {
  const chosen = useLiveState(selectAppearance);
  const dispatch = useDispatch();

  return (
    <FormScreen header={<ScreenHeader title="Appearance" />}>
      <RowGroup
        role="radiogroup"
        title="Theme"
        footer="System turns light or dark with your phone."
      >
        {appearances.map(({ value, ...look }) => (
          <ChoiceRow
            key={value}
            {...look}
            checked={value === chosen}
            onPress={() => dispatch(appearanceChosen(value))}
          />
        ))}
      </RowGroup>
    </FormScreen>
  );
}
