import { useSelector } from 'react-redux';
import type { AppState } from '@/features/store';

/** Reads from the Redux store. */
export const useLiveState = useSelector.withTypes<AppState>();
