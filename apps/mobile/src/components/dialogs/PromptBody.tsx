import { useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { tellScreenReader } from '@/services/accessibility/screenReader';
import { announce, explainFailure, noteSceneChange } from '@/stores/announcer';
import type { Prompt } from '@/stores/dialogs';
import { Button } from '../Button';
import { Field } from '../Field';

const KEYBOARDS = {
  text: { returnKeyType: 'done' },
  // Digits come first, and letters are one key away for pages such as xii.
  pageLabel: {
    keyboardType: 'numbers-and-punctuation',
    returnKeyType: 'go',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
} satisfies Record<string, TextInputProps>;

export function PromptBody({ prompt, close }: { prompt: Prompt; close(): void }) {
  const { label, hint, initial = '', kind = 'text' } = prompt.field;
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string | null>(null);
  const busy = useRef(false);

  async function submit() {
    if (busy.current) return;
    busy.current = true;
    setError(null);
    // What the submission itself announces waits for the dialog to go.
    noteSceneChange();
    const outcome = await prompt.onSubmit(text.trim()).catch((failure) => ({ refused: explainFailure(failure) }));
    busy.current = false;
    if ('refused' in outcome) {
      setError(outcome.refused);
      tellScreenReader(outcome.refused, { interrupt: false });
    } else {
      close();
      if (outcome.done) announce(outcome.done);
    }
  }

  return (
    <>
      <Field
        {...KEYBOARDS[kind]}
        autoFocus
        selectTextOnFocus
        submitBehavior="submit"
        blurOnSubmit={false}
        label={label}
        hint={hint}
        error={error}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => void submit()}
      />
      <Button look="primary" {...prompt.submit} onPress={() => void submit()} />
    </>
  );
}
