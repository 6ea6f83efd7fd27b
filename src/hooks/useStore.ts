import { useDispatch, useSelector } from 'react-redux';
import type { store } from '../store';

export const useUiDispatch = useDispatch.withTypes<typeof store.dispatch>();
export const useUiState = useSelector.withTypes<ReturnType<typeof store.getState>>();
