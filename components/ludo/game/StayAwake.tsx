import { useStayAwake } from '@/hooks/useStayAwake';

/** Keeps the screen on for as long as it is mounted. */
export function StayAwake() {
  useStayAwake();
  return null;
}
