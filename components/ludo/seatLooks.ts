import type { ColorName } from '@/constants/theme';
import type { Seat } from '@/domain/ludo/board';

interface SeatLook {
  name: string;
  color: ColorName;
  soft: ColorName;
  /** For marks on `color`. */
  ink: ColorName;
  /** A path around the origin, within ±10. A round stroke softens its corners. */
  outline: string;
}

/** Each seat has a shape as well as a colour, for players who cannot tell the colours apart. */
export const seatLooks: Record<Seat, SeatLook> = {
  0: {
    name: 'red circles',
    color: 'seatRed',
    soft: 'seatRedSoft',
    ink: 'onPrimary',
    outline: 'M-7.4 0a7.4 7.4 0 1 0 14.8 0a7.4 7.4 0 1 0-14.8 0z',
  },
  1: {
    name: 'green triangles',
    color: 'seatGreen',
    soft: 'seatGreenSoft',
    ink: 'onPrimary',
    outline: 'M0-8.2L7.9 5.6H-7.9z',
  },
  2: {
    name: 'yellow squares',
    color: 'seatYellow',
    soft: 'seatYellowSoft',
    ink: 'onSeatYellow',
    outline: 'M-6.2-6.2H6.2V6.2H-6.2z',
  },
  3: {
    name: 'blue diamonds',
    color: 'seatBlue',
    soft: 'seatBlueSoft',
    ink: 'onPrimary',
    outline: 'M0-8.2L8.2 0L0 8.2L-8.2 0z',
  },
};
