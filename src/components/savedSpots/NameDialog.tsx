import { useRef, useState } from 'react';
import { View } from 'react-native';

import {
  findNameProblem,
  MAX_NAME_LENGTH,
  type NameProblem,
  normalizeName,
} from '@/domain/savedSpots/spotName';
import { describeFailure } from '@/hooks/savedSpots/failureMessages';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

import { NameField } from './NameField';

const PROBLEM_MESSAGES: Record<NameProblem, string> = {
  empty: 'Enter a name for this spot.',
  tooLong: `Use ${MAX_NAME_LENGTH} characters or fewer.`,
};
const DISCARD_QUESTION = 'Discard the name you typed?';

interface NameDialogProps {
  title: string;
  initialName: string;
  /** Stores the name. If it rejects, the dialog stays open with the text and the reason. */
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
}

export function NameDialog({ title, initialName, onSubmit, onClose }: NameDialogProps) {
  const [text, setText] = useState(initialName);
  const [submitError, setSubmitError] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  // A ref, because a double tap can arrive before the next render.
  const isSubmittingRef = useRef(false);
  useAnnouncement(isConfirmingDiscard ? DISCARD_QUESTION : null);

  const name = normalizeName(text);
  const problem = findNameProblem(name);

  function handleChangeText(newText: string) {
    setText(newText);
    setSubmitError(null);
    setIsConfirmingDiscard(false);
  }

  async function handleSubmit() {
    if (isSubmittingRef.current) return;
    setSubmitError(problem && PROBLEM_MESSAGES[problem]);
    if (problem) return;
    isSubmittingRef.current = true;
    try {
      await onSubmit(name);
      onClose();
    } catch (error) {
      isSubmittingRef.current = false;
      setSubmitError(describeFailure(error));
    }
  }

  function handleDismissRequest() {
    if (name === initialName || name === '') onClose();
    else setIsConfirmingDiscard(true);
  }

  return (
    <Dialog title={title} onDismissRequest={handleDismissRequest}>
      <NameField
        text={text}
        errorMessage={problem === 'tooLong' ? PROBLEM_MESSAGES.tooLong : submitError}
        onChangeText={handleChangeText}
        onSubmit={handleSubmit}
      />
      {isConfirmingDiscard ? (
        <>
          <AppText variant="label" color="warning">
            {DISCARD_QUESTION}
          </AppText>
          <View className="flex-row flex-wrap gap-2">
            <Button label="Discard" variant="outline" onPress={onClose} className="grow" />
            <Button
              label="Keep editing"
              onPress={() => setIsConfirmingDiscard(false)}
              className="grow"
            />
          </View>
        </>
      ) : (
        <View className="flex-row gap-2 pt-1">
          <Button label="Cancel" variant="outline" onPress={onClose} className="flex-1" />
          <Button label="Save" onPress={handleSubmit} className="flex-1" />
        </View>
      )}
    </Dialog>
  );
}
