import {useRef, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../../Components/Button';
import Column from '../../../Components/Column';
import FormFailure from '../../../Components/FormFailure';
import LeaveGuard from '../../../Components/LeaveGuard';
import Screen from '../../../Components/Screen';
import type {Form} from '../../../hooks/useForm';
import RemoveButton, {type Removal} from './RemoveButton';

interface Props<Values> {
  title: string;
  form: Form<Values>;
  saveLabel: string;
  removal?: Removal;
  children: ReactNode;
}

/** A full-screen form with a pinned Save, and Delete below the fields of a record that exists. */
export default function FormScreen<Values>({
  title,
  form,
  saveLabel,
  removal,
  children,
}: Props<Values>): ReactElement {
  const isRemoved = useRef(false);
  const footer = (
    <>
      <FormFailure form={form} />
      <Button
        label={saveLabel}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Column gap={16}>{children}</Column>
      {removal && (
        <>
          <View style={styles.gap} />
          <RemoveButton
            {...removal}
            onRemoved={() => {
              isRemoved.current = true;
              removal.onRemoved();
            }}
          />
        </>
      )}
      <LeaveGuard
        form={{
          dirty: form.dirty,
          isSaving: () => isRemoved.current || form.isSaving(),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({gap: {flexGrow: 1}});
