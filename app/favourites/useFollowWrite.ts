import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { playSelectionHaptic } from '../../lib/device/haptics';
import type { AppThunk } from '../../store/createStore';

/**
 * Returns a function that dispatches a follow write and shows its failure. It runs one write at a
 * time, so that a rollback always restores a confirmed state.
 */
export function useFollowWrite(): (write: AppThunk<Promise<void>>) => void {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const { runAction } = useAsyncAction();
  return (write) => {
    void runAction(() => {
      playSelectionHaptic();
      return dispatch(write).catch(showError);
    });
  };
}
