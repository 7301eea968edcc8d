import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ConfirmOptions, requestConfirmation } from './useConfirm';

/** While `isRequired`, asks before the screen closes, also by Android Back or an iOS swipe. */
export function useLeaveConfirmation(isRequired: boolean, options: ConfirmOptions): void {
  const navigation = useNavigation();
  usePreventRemove(isRequired, async ({ data }) => {
    const isConfirmed = await requestConfirmation({ ...options, destructive: true });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
