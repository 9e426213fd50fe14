import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { DiscardSheet } from './DiscardSheet';

/** Asks before leaving a screen while `isDirty`. Call `allowLeaving` before navigating after a save. */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  const allowLeaving = useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);

  function handleDiscard() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  const discardSheet = (
    <DiscardSheet
      isVisible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onConfirm={handleDiscard}
    />
  );
  return { discardSheet, allowLeaving };
}
