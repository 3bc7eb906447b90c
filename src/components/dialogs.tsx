import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { Button, type ButtonVariant } from './button';
import { Overlay } from './overlay';
import { Text } from './text';
import { TextField } from './text-field';
import { RADIUS, SPACING } from './theme';

interface Choice<Value> {
  label: string;
  value: Value;
  variant?: ButtonVariant;
}

interface ChoiceOptions<Value> {
  title: string;
  message?: string;
  choices: readonly Choice<Value>[];
}

interface NameOptions {
  title: string;
  confirmLabel: string;
  maxLength: number;
  initialName?: string;
}

const useDialogQueue = create<{ entries: readonly { id: number; element: ReactElement }[] }>(() => ({
  entries: [],
}));
let nextDialogId = 0;

function enqueueDialog<Value>(
  renderDialog: (onResult: (value: Value) => void) => ReactElement,
): Promise<Value> {
  return new Promise((resolve) => {
    const id = nextDialogId++;
    const element = renderDialog((value) => {
      useDialogQueue.setState(({ entries }) => ({ entries: entries.filter((entry) => entry.id !== id) }));
      resolve(value);
    });
    useDialogQueue.setState(({ entries }) => ({ entries: [...entries, { id, element }] }));
  });
}

/** Shows the requested dialogs one at a time. */
export function DialogHost(): ReactElement | null {
  const entry = useDialogQueue(({ entries }) => entries.at(0));
  return entry ? <Fragment key={entry.id}>{entry.element}</Fragment> : null;
}

function ChoiceDialog<Value>({
  title,
  message,
  choices,
  children,
  onResult,
}: ChoiceOptions<Value> & { children?: ReactNode; onResult: (value: Value | null) => void }): ReactElement {
  return (
    <Overlay label={title} alignment="center" onClose={() => onResult(null)} style={styles.dialog}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {message ? <Text color="secondaryText">{message}</Text> : null}
        {children}
        <View style={styles.choices}>
          {choices.map(({ label, value, variant }) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              onPress={() => onResult(value)}
              style={styles.choice}
            />
          ))}
        </View>
      </ScrollView>
    </Overlay>
  );
}

function NameDialog({
  title,
  confirmLabel,
  maxLength,
  initialName = '',
  onResult,
}: NameOptions & { onResult: (name: string | null) => void }): ReactElement {
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isBlank = name.trim() === '';

  function submitName(): void {
    setHasSubmitted(true);
    if (!isBlank) onResult(name.trim());
  }

  return (
    <ChoiceDialog
      title={title}
      choices={[
        { label: 'Cancel', value: false },
        { label: confirmLabel, value: true, variant: 'primary' },
      ]}
      onResult={(isConfirmed) => (isConfirmed ? submitName() : onResult(null))}
    >
      <TextField
        label="Name"
        value={name}
        error={hasSubmitted && isBlank ? 'Enter a name.' : null}
        maxLength={maxLength}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
    </ChoiceDialog>
  );
}

/** Resolves to the chosen value, or to null when the dialog is dismissed. */
export function requestChoice<const Value>(options: ChoiceOptions<Value>): Promise<Value | null> {
  return enqueueDialog((onResult) => <ChoiceDialog {...options} onResult={onResult} />);
}

/** Asks before a destructive action. */
export async function requestConfirmation({
  confirmLabel,
  ...options
}: {
  title: string;
  message?: string;
  confirmLabel: string;
}): Promise<boolean> {
  const choices: Choice<boolean>[] = [
    { label: 'Cancel', value: false },
    { label: confirmLabel, value: true, variant: 'danger' },
  ];
  return (await requestChoice({ ...options, choices })) ?? false;
}

/** Asks before deleting the item named `itemName`. `message` states the consequence. */
export function requestDeletion(itemName: string, message: string): Promise<boolean> {
  return requestConfirmation({ title: `Delete “${itemName}”?`, message, confirmLabel: 'Delete' });
}

/** Resolves to a trimmed, non-blank name, or to null when canceled. */
export function requestName(options: NameOptions): Promise<string | null> {
  return enqueueDialog((onResult) => <NameDialog {...options} onResult={onResult} />);
}

/** As `requestName`, for an existing item. `itemNoun` completes the title "Rename …". */
export function requestRename(
  itemNoun: string,
  initialName: string,
  maxLength: number,
): Promise<string | null> {
  return requestName({ title: `Rename ${itemNoun}`, confirmLabel: 'Rename', initialName, maxLength });
}

const styles = StyleSheet.create({
  dialog: { width: '90%', maxWidth: 400, borderRadius: RADIUS.sheet },
  content: { padding: SPACING.page, gap: SPACING.md },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
  choice: { flexGrow: 1 },
});
