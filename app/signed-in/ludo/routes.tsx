import Dices from 'lucide-react-native/icons/dices';
import { linkTo } from '@/domain/links';
import { useLudoBadge } from '@/hooks/ludo/useLobby';
import { Stack, type AreaRoutes } from '../routing';
import { DiceScreen } from './DiceScreen';
import { GameScreen } from './GameScreen';
import { LudoScreen } from './LudoScreen';
import { NewGameScreen } from './NewGameScreen';

export const ludoRoutes: AreaRoutes = {
  tab: { name: 'Ludo', icon: Dices, component: LudoScreen, useBadge: useLudoBadge },
  screens: (
    <Stack.Group>
      <Stack.Screen name="NewLudoGame" component={NewGameScreen} />
      <Stack.Screen name="LudoGame" component={GameScreen} />
      <Stack.Screen name="LudoDice" component={DiceScreen} />
    </Stack.Group>
  ),
  links: { LudoGame: linkTo.ludoGame(':gameId') },
};
