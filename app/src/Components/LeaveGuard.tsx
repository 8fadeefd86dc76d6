import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import DiscardDialog from './DiscardDialog';

/** Asks before a screen with typed text is left. Leaving from inside a submit goes through. */
export default function LeaveGuard({
  form,
}: {
  form: {dirty: boolean; isSaving(): boolean};
}): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(form.dirty, ({data}) => {
    if (form.isSaving()) navigation.dispatch(data.action);
    else setLeaving(data.action);
  });
  if (!leaving) return null;
  return (
    <DiscardDialog
      onKeep={() => setLeaving(undefined)}
      onDiscard={() => {
        setLeaving(undefined);
        navigation.dispatch(leaving);
      }}
    />
  );
}
